import {createSlice, freeze, type PayloadAction} from '@reduxjs/toolkit';

import type {StoredRecord} from '../../../dao/onlineRecipes';
import type {MealType} from '../../../domain/recipes/tags';
import type {RecipeSummary} from '../../../domain/recipes/types';
import {dataCleared, libraryLoaded} from '../../lifecycle';

interface OpenedRecord {
  id: string;
  /** Null where the cache does not hold it. */
  stored: StoredRecord | null;
}

interface OnlineState {
  summaries: RecipeSummary[];
  records: OpenedRecord[];
  /** When each meal type was last asked for, unless that failed. */
  askedAt: Partial<Record<MealType, number>>;
  /** The meal types whose last fetch failed. */
  failedFor: Partial<Record<MealType, true>>;
  offline: boolean;
}

const initialState: OnlineState = {
  summaries: [],
  records: [],
  askedAt: {},
  failedFor: {},
  offline: false,
};

export const onlineSlice = createSlice({
  name: 'online',
  initialState,
  reducers: {
    fetchBegan: (state, {payload}: PayloadAction<{mealType: MealType; now: number}>) => {
      state.askedAt[payload.mealType] = payload.now;
    },
    fetchFailed: (state, {payload}: PayloadAction<MealType>) => {
      delete state.askedAt[payload];
      state.failedFor[payload] = true;
    },
    fetchSucceeded: (state, {payload}: PayloadAction<MealType>) => {
      delete state.failedFor[payload];
    },
    summariesRead: (state, {payload}: PayloadAction<RecipeSummary[]>) => {
      state.summaries = freeze(payload);
    },
    recordRead: (state, {payload}: PayloadAction<OpenedRecord>) => {
      state.records = [payload, ...state.records.filter(({id}) => id !== payload.id)];
    },
    offlineChanged: (state, {payload}: PayloadAction<boolean>) => {
      state.offline = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(libraryLoaded, (state, {payload}) => {
        state.summaries = payload.onlineRecipes;
      })
      .addCase(dataCleared, ({offline}) => ({...initialState, offline})),
});

export const {fetchBegan, fetchFailed, fetchSucceeded, summariesRead, recordRead, offlineChanged} =
  onlineSlice.actions;
