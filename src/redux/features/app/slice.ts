import {createSlice, type PayloadAction, type UnknownAction} from '@reduxjs/toolkit';

import {libraryLoaded, marksLoaded, opened} from '../../lifecycle';

export type OpenFailure = 'newer' | 'unreadable';
export type SheetName = 'timers' | 'household';

export interface Message {
  text: string;
  /** Offered as Undo. */
  undo?: UnknownAction;
}

interface AppState {
  /** How much has been read from the database, by what it is enough for. */
  stage: 'opening' | 'firstScreen' | 'recipePage' | 'complete';
  failure: OpenFailure | null;
  message: Message | null;
  sheet: SheetName | null;
  /** A cook that a timer has asked to show, until navigation has got there. */
  wantedCookId: string | null;
  /** Null while the app is in the background. */
  inFrontSince: number | null;
  /** Goes up as a wipe begins, so that work already under way can tell and store nothing. */
  wipeCount: number;
}

const initialState: AppState = {
  stage: 'opening',
  failure: null,
  message: null,
  sheet: null,
  wantedCookId: null,
  inFrontSince: null,
  wipeCount: 0,
};

export const appSlice = createSlice({
  name: 'app',
  initialState,
  reducers: {
    openFailed: (state, {payload}: PayloadAction<OpenFailure>) => {
      state.stage = 'opening';
      state.failure = payload;
    },
    messageChanged: (state, {payload}: PayloadAction<Message | null>) => {
      state.message = payload;
    },
    sheetChanged: (state, {payload}: PayloadAction<SheetName | null>) => {
      state.sheet = payload;
    },
    cookWanted: (state, {payload}: PayloadAction<string | null>) => {
      state.wantedCookId = payload;
      if (payload !== null) state.sheet = null;
    },
    frontChanged: (state, {payload}: PayloadAction<number | null>) => {
      state.inFrontSince = payload === null ? null : (state.inFrontSince ?? payload);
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
      .addCase(marksLoaded, (state) => {
        if (state.stage === 'firstScreen') state.stage = 'recipePage';
      })
      .addCase(libraryLoaded, (state) => {
        state.stage = 'complete';
      }),
});

export const {openFailed, messageChanged, sheetChanged, cookWanted, frontChanged, wipeBegan} =
  appSlice.actions;
