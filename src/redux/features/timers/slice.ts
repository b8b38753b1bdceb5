import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {Timer} from '../../../domain/timers/timer';
import {opened} from '../../lifecycle';

/** Whether the system will alert the user while the app is away. */
export type SystemAlerts = 'unknown' | 'on' | 'denied' | 'failed';

interface TimersState {
  list: Timer[];
  /** The ended timers that are sounding. Not stored, so that none rings twice. */
  ringingIds: string[];
  systemAlerts: SystemAlerts;
  /** Null while the app is in the background. */
  inFrontSince: number | null;
  sheetOpen: boolean;
}

const initialState: TimersState = {
  list: [],
  ringingIds: [],
  systemAlerts: 'unknown',
  inFrontSince: null,
  sheetOpen: false,
};

export const timersSlice = createSlice({
  name: 'timers',
  initialState,
  reducers: {
    timersChanged: (state, {payload}: PayloadAction<{list: Timer[]; startRinging: string[]}>) => {
      const ringing = [...state.ringingIds, ...payload.startRinging];
      state.list = payload.list;
      state.ringingIds = payload.list
        .filter((timer) => timer.state === 'done' && ringing.includes(timer.id))
        .map(({id}) => id);
    },
    systemAlertsChanged: (state, {payload}: PayloadAction<SystemAlerts>) => {
      state.systemAlerts = payload;
    },
    frontChanged: (state, {payload}: PayloadAction<number | null>) => {
      state.inFrontSince = payload === null ? null : (state.inFrontSince ?? payload);
    },
    sheetToggled: (state, {payload}: PayloadAction<boolean>) => {
      state.sheetOpen = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(opened, (state, {payload}) => {
      state.list = payload.timers;
    }),
});

export const {timersChanged, systemAlertsChanged, frontChanged, sheetToggled} = timersSlice.actions;
