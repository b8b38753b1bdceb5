import {useNavigation} from '@react-navigation/native';
import {createElement, type ReactElement, useEffect} from 'react';

import {ErrorBoundary} from '../components/ErrorBoundary';
import {cookWanted, sheetChanged} from '../redux/features/app/slice';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {lazyView} from './lazy';

const SHEETS = {timers: lazyView('TimersSheet'), household: lazyView('HouseholdSheet')};
const messageBar = lazyView('MessageBar');

/** What lies over every screen. */
export const Overlays = (): ReactElement => {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const sheet = useAppSelector((state) => state.app.sheet);
  const message = useAppSelector((state) => state.app.message);
  const wantedCookId = useAppSelector((state) => state.app.wantedCookId);

  useEffect(() => {
    if (wantedCookId === null) return;
    navigation.navigate('Cook', {id: wantedCookId}, {pop: true});
    dispatch(cookWanted(null));
  }, [dispatch, navigation, wantedCookId]);

  return (
    <>
      {sheet && (
        <ErrorBoundary onCrash={() => dispatch(sheetChanged(null))}>
          {createElement(SHEETS[sheet]())}
        </ErrorBoundary>
      )}
      {message && createElement(messageBar(), {message})}
    </>
  );
};
