import {saveDocument} from '../../../dao/documents';
import type {Settings} from '../../../domain/settings/settings';
import type {AppThunk} from '../../store';
import {persist} from '../app/persist';
import {settingsChanged} from './slice';

export const changeSetting = <Key extends keyof Settings>(
  key: Key,
  value: Settings[Key],
): AppThunk<Promise<boolean>> =>
  persist(saveDocument('settings', key, value), settingsChanged({[key]: value}));
