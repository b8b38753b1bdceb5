import type {ReactElement} from 'react';

import {IconAction} from '../../components/IconAction';
import {shareText} from '../../device/shareText';
import {scaledLines} from '../../domain/cooking/scaledLines';
import type {Recipe} from '../../domain/recipes/types';
import {useWords} from '../../i18n/useWords';
import {messageChanged} from '../../redux/features/app/slice';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {usePalette} from '../../styles/themes';
import {useServings} from './servings';

export const ShareIngredients = ({recipe}: {recipe: Recipe}): ReactElement => {
  const {t} = useWords();
  const colors = usePalette();
  const dispatch = useAppDispatch();
  const [servings] = useServings();
  const units = useAppSelector((state) => state.settings.units);

  const share = async (): Promise<void> => {
    // A hint may be the "× 2" of a line that could not be scaled, so it goes along.
    const lines = scaledLines(recipe, {servings, units}).map(({text, hint}) =>
      hint ? `- ${text} (${hint})` : `- ${text}`,
    );
    const outcome = await shareText(
      [recipe.title, t('recipe.servings', {count: servings}), '', ...lines].join('\n'),
    );
    if (outcome !== 'offered') dispatch(messageChanged({text: t(`meals.share.${outcome}`)}));
  };

  return (
    <IconAction
      icon="share-variant"
      label={t('meals.share.button')}
      color={colors.onBar}
      onPress={() => void share()}
    />
  );
};
