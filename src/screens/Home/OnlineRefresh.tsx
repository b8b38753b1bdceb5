import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect} from 'react';

import {watchInFront} from '../../device/appState';
import {watchOffline} from '../../device/network';
import {offlineChanged} from '../../redux/features/online/slice';
import {refreshRecipes, resummarizeCache} from '../../redux/features/online/thunks';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';

/** Fetches recipes for the chosen meal type while Home is in view. */
export const OnlineRefresh = (): null => {
  const dispatch = useAppDispatch();
  const mealType = useAppSelector((state) => state.picks.mealType);
  const offline = useAppSelector((state) => state.online.offline);

  useEffect(() => {
    void dispatch(resummarizeCache());
    return watchOffline((isOffline) => dispatch(offlineChanged(isOffline)));
  }, [dispatch]);

  useFocusEffect(
    useCallback(() => {
      if (offline) return undefined;
      const refresh = (): void => void dispatch(refreshRecipes(mealType));
      refresh();
      return watchInFront((inFront) => inFront && refresh());
    }, [dispatch, mealType, offline]),
  );

  return null;
};
