import type {ReactElement} from 'react';

import {useHouseholdWording} from '../../components/useHouseholdWording';
import {choiceName} from '../../i18n/householdPhrases';
import {sheetChanged} from '../../redux/features/app/slice';
import {selectHouseholdRules} from '../../redux/features/household/selectors';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {PillHeading} from './PillHeading';

export const HouseholdHeading = (): ReactElement => {
  const wording = useHouseholdWording();
  const {t} = wording;
  const dispatch = useAppDispatch();
  const people = useAppSelector((state) => state.settings.people);
  const rules = useAppSelector(selectHouseholdRules);

  const [first, ...others] = rules
    .filter(({kind}) => kind !== 'hidden')
    .map((rule) => choiceName(wording, rule));
  const more = others.length > 0 ? ` +${others.length}` : '';
  const label = first
    ? [people, first + more].filter(Boolean).join(' · ')
    : people && t('household.people', {count: people});

  return (
    <PillHeading
      heading={t('home.meal')}
      icon="account-multiple"
      name={t('household.title')}
      choice={
        label
          ? {label, spokenLabel: t('household.current', {summary: [label, ...others].join(', ')})}
          : null
      }
      onPress={() => dispatch(sheetChanged('household'))}
    />
  );
};
