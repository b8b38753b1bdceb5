import {createSlice, freeze, type PayloadAction} from '@reduxjs/toolkit';

import type {CachedRecipe} from '../../../dao/onlineRecipes';
import type {MealType} from '../../../domain/recipes/tags';
import type {RecipeSummary} from '../../../domain/recipes/types';
import {dataCleared, libraryLoaded} from '../../lifecycle';

interface OnlineState {
  summaries: RecipeSummary[];
  /** The recipes that have been opened. Null marks one that the cache does not hold. */
  bodies: Record<string, CachedRecipe | null>;
  /** When each meal type was last asked for, unless that failed. */
  askedAt: Partial<Record<MealType, number>>;
  lastFetchFailed: boolean;
  offline: boolean;
}

const initialState: OnlineState = {
  summaries: [],
  bodies: {},
  askedAt: {},
  lastFetchFailed: false,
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
      state.lastFetchFailed = true;
    },
    fetchSucceeded: (state) => {
      state.lastFetchFailed = false;
    },
    summariesRead: (state, {payload}: PayloadAction<RecipeSummary[]>) => {
      state.summaries = freeze(payload);
    },
    bodyRead: (state, {payload}: PayloadAction<{id: string; cached: CachedRecipe | null}>) => {
      state.bodies[payload.id] = payload.cached;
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

export const {fetchBegan, fetchFailed, fetchSucceeded, summariesRead, bodyRead, offlineChanged} =
  onlineSlice.actions;
