import {createSlice, freeze, original, type PayloadAction} from '@reduxjs/toolkit';

import type {Favorite, MealLog, Note, Rating} from '../../../domain/history/types';
import {dataCleared, libraryLoaded} from '../../lifecycle';

interface HistoryState {
  /** Newest first, as are the meals. */
  favorites: Favorite[];
  meals: MealLog[];
  notes: Record<string, Note>;
  /** What was typed but could not be written, by recipe id. */
  unsavedNotes: Record<string, string>;
}

const initialState: HistoryState = {favorites: [], meals: [], notes: {}, unsavedNotes: {}};

/** Works on the plain list, since a draft of thousands of meals is slow to go through. */
const changeMeals = (state: HistoryState, change: (meals: MealLog[]) => MealLog[]): void => {
  state.meals = freeze(change(original(state.meals) ?? []));
};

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
      if (payload.text === '') delete state.notes[payload.recipeId];
      else state.notes[payload.recipeId] = payload;
      delete state.unsavedNotes[payload.recipeId];
    },
    noteNotSaved: (state, {payload}: PayloadAction<Note>) => {
      state.unsavedNotes[payload.recipeId] = payload.text;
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
      .addCase(libraryLoaded, (_, {payload: {favorites, meals, notes}}) => ({
        favorites,
        meals,
        notes: Object.fromEntries(notes.map((note) => [note.recipeId, note])),
        unsavedNotes: {},
      }))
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
