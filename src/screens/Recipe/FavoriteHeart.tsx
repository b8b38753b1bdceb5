import type {ReactElement} from 'react';

import {IconAction} from '../../components/IconAction';
import {useWords} from '../../i18n/useWords';
import {addFavorite, removeFavorite} from '../../redux/features/history/thunks';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {usePalette} from '../../styles/themes';

export const FavoriteHeart = ({recipeId}: {recipeId: string}): ReactElement => {
  const {t} = useWords();
  const colors = usePalette();
  const dispatch = useAppDispatch();
  const saved = useAppSelector((state) =>
    state.history.favorites.some((one) => one.recipeId === recipeId),
  );
  return (
    <IconAction
      icon={saved ? 'heart' : 'heart-outline'}
      label={t(saved ? 'recipe.removeFavorite' : 'recipe.addFavorite')}
      color={saved ? colors.accent : colors.onBar}
      onPress={() => void dispatch(saved ? removeFavorite(recipeId) : addFavorite(recipeId))}
    />
  );
};
