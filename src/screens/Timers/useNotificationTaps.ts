import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

import {notifier} from '../../device/notifier';
import {sheetToggled} from '../../redux/features/timers/slice';
import {useAppDispatch} from '../../redux/hooks';

/** A step's timer opens that step. A custom one only opens the app, where its alarm shows. */
export const useNotificationTaps = (): void => {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  useEffect(
    () =>
      notifier.watchTaps((link) => {
        if (!link) return;
        dispatch(sheetToggled(false));
        navigation.navigate('Cook', {id: link.recipeId, step: link.step}, {pop: true});
      }),
    [dispatch, navigation],
  );
};
