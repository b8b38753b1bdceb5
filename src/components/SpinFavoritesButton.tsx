import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {useWords} from '../i18n/useWords';
import {useAppSelector} from '../redux/hooks';
import {ActionButton} from './ActionButton';

export const SpinFavoritesButton = (): ReactElement | null => {
  const {t} = useWords();
  const navigation = useNavigation();
  const hasFavorites = useAppSelector((state) => state.history.favorites.length > 0);
  if (!hasFavorites) return null;

  return (
    <ActionButton
      look="accent"
      icon="silverware-fork"
      label={t('wheel.spinFavorites')}
      onPress={() => navigation.navigate('Wheel', {of: 'favorites'})}
    />
  );
};
