import {freeze} from '@reduxjs/toolkit';
import {t} from 'i18next';

import {deleteDatabase, NewerDatabaseError} from '../../../dao/database';
import {readDocuments} from '../../../dao/documents';
import {readFavorites, readMeals, readNotes} from '../../../dao/history';
import {readOnlineSummaries} from '../../../dao/onlineRecipes';
import {deviceSettings} from '../../../device/locale';
import {libraryLoaded, marksLoaded, opened} from '../../lifecycle';
import type {AppThunk} from '../../store';
import {messageChanged, openFailed} from './slice';

const failed = (error: unknown): ReturnType<typeof openFailed> =>
  openFailed(error instanceof NewerDatabaseError ? 'newer' : 'unreadable');

export const openApp = (): AppThunk => async (dispatch) => {
  try {
    const {settings, kitchen, lostSetting} = await readDocuments();
    dispatch(opened({settings: {...deviceSettings(), ...settings}, ...kitchen}));
    if (lostSetting) dispatch(messageChanged({text: t('message.lostSetting')}));
  } catch (error) {
    dispatch(failed(error));
  }
};

export const loadLibrary = (): AppThunk => async (dispatch) => {
  try {
    // A frozen list is one that Immer does not walk.
    const [favorites, notes] = await Promise.all([readFavorites(), readNotes()]);
    dispatch(marksLoaded({favorites: freeze(favorites), notes: freeze(notes)}));
    const [meals, onlineRecipes] = await Promise.all([readMeals(), readOnlineSummaries()]);
    dispatch(libraryLoaded({meals: freeze(meals), onlineRecipes: freeze(onlineRecipes)}));
  } catch (error) {
    dispatch(failed(error));
  }
};

/** Resolves to whether the file that would not open is gone. */
export const discardDatabase = (): Promise<boolean> =>
  deleteDatabase().then(
    () => true,
    () => false,
  );
