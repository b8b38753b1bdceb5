import type {UnknownAction} from '@reduxjs/toolkit';
import {t} from 'i18next';

import type {AppThunk} from '../../store';
import {messageChanged} from './slice';

/** Tells the store only once SQLite has the change, and tells the user if it does not. */
export const persist =
  (writing: Promise<void>, onSaved?: UnknownAction): AppThunk<Promise<boolean>> =>
  async (dispatch) => {
    try {
      await writing;
    } catch {
      dispatch(messageChanged({text: t('message.saveFailed')}));
      return false;
    }
    if (onSaved) dispatch(onSaved);
    return true;
  };
