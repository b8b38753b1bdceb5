import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';

import {deviceSettings} from '../../../device/locale';
import type {Settings} from '../../../domain/settings/settings';
import {dataCleared, opened} from '../../lifecycle';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: (): Settings => deviceSettings(),
  reducers: {
    settingsChanged: (state, {payload}: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...payload,
    }),
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(opened, dataCleared), (_, {payload}) => payload.settings),
});

export const {settingsChanged} = settingsSlice.actions;
