import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {Timer} from '../../../domain/timers/timer';
import {exceedsLimit, timerOfChip} from '../../../domain/timers/timerList';
import {opened} from '../../lifecycle';

/** Whether the system will alert the user while the app is away. */
export type SystemAlerts = 'unknown' | 'on' | 'denied' | 'failed';

interface TimersState {
  list: Timer[];
  systemAlerts: SystemAlerts;
  askedForAlerts: boolean;
}

const initialState: TimersState = {list: [], systemAlerts: 'unknown', askedForAlerts: false};

export const timersSlice = createSlice({
  name: 'timers',
  initialState,
  reducers: {
    timersChanged: (state, {payload}: PayloadAction<Timer[]>) => {
      state.list = payload;
    },
    /** It comes back as if it had never stopped, unless another has taken its place. */
    timerRestored: (state, {payload: timer}: PayloadAction<Timer>) => {
      const list = [...state.list.filter(({id}) => id !== timer.id), timer];
      const replaced = timer.stepRef && timerOfChip(state.list, timer.stepRef);
      if (!replaced && !exceedsLimit(list)) state.list = list;
    },
    systemAlertsChanged: (state, {payload}: PayloadAction<SystemAlerts>) => {
      state.systemAlerts = payload;
    },
    alertsAskedFor: (state) => {
      state.askedForAlerts = true;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(opened, (state, {payload}) => {
      state.list = payload.timers;
      state.askedForAlerts = payload.askedForAlerts;
    }),
});

export const {timersChanged, timerRestored, systemAlertsChanged, alertsAskedFor} =
  timersSlice.actions;
