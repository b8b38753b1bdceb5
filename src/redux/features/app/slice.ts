import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {libraryLoaded, opened} from '../../lifecycle';

export type OpenFailure = 'newer' | 'unreadable';
export type Message = 'saveFailed' | 'timerLimit' | 'dataCleared' | 'clearFailed';

interface AppState {
  stage: 'opening' | 'firstScreen' | 'complete';
  failure: OpenFailure | null;
  message: Message | null;
  /** Goes up as a wipe begins, so that work already under way can tell and store nothing. */
  wipeCount: number;
}

const initialState: AppState = {stage: 'opening', failure: null, message: null, wipeCount: 0};

export const appSlice = createSlice({
  name: 'app',
  initialState,
  reducers: {
    openFailed: (state, {payload}: PayloadAction<OpenFailure>) => {
      state.failure = payload;
    },
    messageChanged: (state, {payload}: PayloadAction<Message | null>) => {
      state.message = payload;
    },
    wipeBegan: (state) => {
      state.wipeCount++;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(opened, (state) => {
        state.stage = 'firstScreen';
        state.failure = null;
      })
      .addCase(libraryLoaded, (state) => {
        state.stage = 'complete';
      }),
});

export const {openFailed, messageChanged, wipeBegan} = appSlice.actions;
