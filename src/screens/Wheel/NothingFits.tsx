import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useEffect} from 'react';

import {ActionButton} from '../../components/ActionButton';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {useHouseholdWording} from '../../components/useHouseholdWording';
import {strictestRule} from '../../domain/household/rules';
import type {RecipeSummary} from '../../domain/recipes/types';
import {eligibleRecipes} from '../../domain/spin/picks';
import {choiceName} from '../../i18n/householdPhrases';
import {goHome} from '../../navigation/routes';
import {sheetChanged} from '../../redux/features/app/slice';
import {selectRules} from '../../redux/features/household/selectors';
import {timeLimitPicked} from '../../redux/features/picks/slice';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import type {RootState} from '../../redux/store';

interface Props {
  title: string;
  /** Those that the wheel was to be dealt from. */
  selectRecipes: (state: RootState) => RecipeSummary[];
  onFits: () => void;
}

/** Names the choice that rules out most, and gives way to a wheel once something fits. */
export const NothingFits = ({title, selectRecipes, onFits}: Props): ReactElement => {
  const wording = useHouseholdWording();
  const {t} = wording;
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const recipes = useAppSelector(selectRecipes);
  const rules = useAppSelector(selectRules);
  const isChoosing = useAppSelector((state) => state.app.sheet !== null);
  const canDeal = !isChoosing && eligibleRecipes(recipes, rules).length > 0;
  const rule = strictestRule(recipes, rules);

  useEffect(() => {
    if (canDeal) onFits();
  }, [canDeal, onFits]);

  const remedies = {
    none: {label: t('common.goHome'), onPress: () => goHome(navigation)},
    time: {label: t('wheel.dropTimeLimit'), onPress: () => dispatch(timeLimitPicked(null))},
    household: {
      label: t('wheel.changeHousehold'),
      onPress: () => dispatch(sheetChanged('household')),
    },
  };
  const remedy = rule?.kind === 'time' ? 'time' : rule ? 'household' : 'none';

  return (
    <Screen stacked title={title}>
      <EmptyState
        icon="silverware-clean"
        title={t('wheel.nothingFits')}
        explanation={rule && t('wheel.strictest', {choice: choiceName(wording, rule)})}
      >
        <ActionButton key={remedy} large {...remedies[remedy]} />
      </EmptyState>
    </Screen>
  );
};
