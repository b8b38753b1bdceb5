import {createSlice, freeze, original, type PayloadAction} from '@reduxjs/toolkit';

import type {Favorite, MealLog, Note, Rating} from '../../../domain/history/types';
import {dataCleared, libraryLoaded, marksLoaded} from '../../lifecycle';

interface HistoryState {
  /** Newest first, as are the meals. */
  favorites: Favorite[];
  meals: MealLog[];
  notes: Note[];
  /** What was typed but could not be written. */
  unsavedNotes: Note[];
}

const initialState: HistoryState = {favorites: [], meals: [], notes: [], unsavedNotes: []};

/** Works on the plain list, since a draft of thousands of meals is slow to go through. */
const changeMeals = (state: HistoryState, change: (meals: MealLog[]) => MealLog[]): void => {
  state.meals = freeze(change(original(state.meals) ?? []));
};

const besides = (notes: Note[], {recipeId}: Note): Note[] =>
  (original(notes) ?? []).filter((note) => note.recipeId !== recipeId);

export const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    favoriteAdded: (state, {payload}: PayloadAction<Favorite>) => {
      if (state.favorites.some(({recipeId}) => recipeId === payload.recipeId)) return;
      state.favorites.unshift(payload);
    },
    favoriteRemoved: (state, {payload}: PayloadAction<string>) => {
      state.favorites = state.favorites.filter(({recipeId}) => recipeId !== payload);
    },
    noteSaved: (state, {payload}: PayloadAction<Note>) => {
      state.notes = besides(state.notes, payload).concat(payload.text === '' ? [] : payload);
      state.unsavedNotes = besides(state.unsavedNotes, payload);
    },
    noteNotSaved: (state, {payload}: PayloadAction<Note>) => {
      state.unsavedNotes = [...besides(state.unsavedNotes, payload), payload];
    },
    mealLogged: (state, {payload}: PayloadAction<MealLog>) =>
      changeMeals(state, (meals) =>
        meals.some(({id}) => id === payload.id) ? meals : [payload, ...meals],
      ),
    mealRated: (state, {payload}: PayloadAction<{id: string; rating: Rating}>) =>
      changeMeals(state, (meals) =>
        meals.map((meal) => (meal.id === payload.id ? {...meal, ...payload} : meal)),
      ),
    mealDeleted: (state, {payload}: PayloadAction<string>) =>
      changeMeals(state, (meals) => meals.filter(({id}) => id !== payload)),
  },
  extraReducers: (builder) =>
    builder
      .addCase(marksLoaded, (state, {payload}) => ({...state, ...payload}))
      .addCase(libraryLoaded, (state, {payload}) => {
        state.meals = payload.meals;
      })
      .addCase(dataCleared, () => initialState),
});

export const {
  favoriteAdded,
  favoriteRemoved,
  noteSaved,
  noteNotSaved,
  mealLogged,
  mealRated,
  mealDeleted,
} = historySlice.actions;
