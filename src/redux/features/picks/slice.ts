import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {Effort, MealType, Vibe} from '../../../domain/recipes/tags';
import type {Picks} from '../../../domain/spin/picks';
import {type TimeBand, timeBandAt} from '../../../domain/spin/timeBand';
import {dataCleared} from '../../lifecycle';
import {mealLogged} from '../history/slice';

interface PicksState extends Picks {
  band: TimeBand;
  /** Goes up each time that Home comes into view, which is when recipes are fetched. */
  homeVisits: number;
}

const picksFor = (band: TimeBand): PicksState => ({
  band,
  homeVisits: 0,
  mealType: band.mealType,
  vibe: null,
  effort: null,
});

export const picksSlice = createSlice({
  name: 'picks',
  initialState: () => picksFor(timeBandAt(Date.now())),
  reducers: {
    clockRead: (state, {payload: band}: PayloadAction<TimeBand>) =>
      band.key === state.band.key ? state : {...state, band, mealType: band.mealType},
    homeShown: (state) => {
      state.homeVisits++;
    },
    mealTypePicked: (state, {payload}: PayloadAction<MealType>) => {
      state.mealType = payload;
    },
    vibeToggled: (state, {payload}: PayloadAction<Vibe>) => {
      state.vibe = state.vibe === payload ? null : payload;
    },
    effortToggled: (state, {payload}: PayloadAction<Effort>) => {
      state.effort = state.effort === payload ? null : payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(mealLogged, (state) => {
        state.mealType = state.band.mealType;
      })
      .addCase(dataCleared, (state) => ({...picksFor(state.band), homeVisits: state.homeVisits})),
});

export const {clockRead, homeShown, mealTypePicked, vibeToggled, effortToggled} =
  picksSlice.actions;
