import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {TimeLimit} from '../../../domain/household/rules';
import type {Effort, MealType, Vibe} from '../../../domain/recipes/tags';
import type {Picks} from '../../../domain/spin/picks';
import {type TimeBand, timeBandAt} from '../../../domain/spin/timeBand';
import {dataCleared} from '../../lifecycle';
import {mealLogged} from '../history/slice';

interface PicksState extends Picks {
  band: TimeBand;
  timeLimit: TimeLimit | null;
  /** With `homeVisits` it settles the next wheel, whose pictures can then load beforehand. */
  seed: number;
  /** Goes up each time that Home comes into view, which is when recipes are fetched. */
  homeVisits: number;
}

const picksFor = (band: TimeBand): Omit<PicksState, 'seed' | 'homeVisits'> => ({
  band,
  timeLimit: null,
  mealType: band.mealType,
  vibe: null,
  effort: null,
});

export const picksSlice = createSlice({
  name: 'picks',
  initialState: (): PicksState => ({
    ...picksFor(timeBandAt(Date.now())),
    seed: Math.random(),
    homeVisits: 0,
  }),
  reducers: {
    clockRead: (state, {payload: band}: PayloadAction<TimeBand>) =>
      band.key === state.band.key
        ? state
        : {...state, band, mealType: band.mealType, timeLimit: null},
    homeShown: (state) => {
      state.homeVisits++;
    },
    mealTypePicked: (state, {payload}: PayloadAction<MealType>) => {
      state.mealType = payload;
    },
    timeLimitPicked: (state, {payload}: PayloadAction<TimeLimit | null>) => {
      state.timeLimit = payload;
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
        state.timeLimit = null;
      })
      .addCase(dataCleared, (state) => ({...state, ...picksFor(state.band)})),
});

export const {clockRead, homeShown, mealTypePicked, timeLimitPicked, vibeToggled, effortToggled} =
  picksSlice.actions;
