import {saveDocument} from '../../../dao/documents';
import {createSerialQueue} from '../../../domain/serialQueue';
import type {Settings} from '../../../domain/settings/settings';
import type {AppThunk} from '../../store';
import {persist} from '../app/persist';
import {settingsChanged} from './slice';

// Each change starts from the result of the one before, so quick taps all count.
const enqueue = createSerialQueue();

export const updateSetting =
  <Key extends keyof Settings>(
    key: Key,
    update: (value: Settings[Key]) => Settings[Key],
  ): AppThunk<Promise<boolean>> =>
  (dispatch, getState) =>
    enqueue(() => {
      const value = update(getState().settings[key]);
      return dispatch(
        persist(saveDocument('settings', key, value), settingsChanged({[key]: value})),
      );
    });

export const changeSetting = <Key extends keyof Settings>(
  key: Key,
  value: Settings[Key],
): AppThunk<Promise<boolean>> => updateSetting(key, () => value);
