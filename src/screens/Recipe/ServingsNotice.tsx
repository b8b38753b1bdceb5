import type {ReactElement} from 'react';

import {ActionButton} from '../../components/ActionButton';
import {Notice} from '../../components/Notice';
import {MAX_SERVINGS} from '../../domain/recipes/servings';
import type {Recipe} from '../../domain/recipes/types';
import {useWords} from '../../i18n/useWords';

interface Props {
  recipe: Recipe;
  servings: number;
  onServings: (servings: number) => void;
}

/** Says why too few servings will not work, and when the recipe's own are beyond the stepper. */
export const ServingsNotice = ({recipe, servings, onServings}: Props): ReactElement | null => {
  const {t} = useWords();
  const {smallest, baseServings} = recipe;
  if (smallest && servings < smallest.servings) {
    const count = smallest.servings;
    return (
      <Notice
        icon="alert-outline"
        text={t(`amounts.tooFew.${smallest.because}`, {least: count})}
        action={
          <ActionButton
            look="text"
            label={t('amounts.backTo', {least: count})}
            onPress={() => onServings(count)}
          />
        }
      />
    );
  }
  return baseServings > MAX_SERVINGS ? (
    <Notice text={t('amounts.scaledDown', {written: baseServings, shown: servings})} />
  ) : null;
};
