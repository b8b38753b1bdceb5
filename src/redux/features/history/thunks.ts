import {randomUUID} from 'expo-crypto';

import * as dao from '../../../dao/history';
import type {Rating} from '../../../domain/history/types';
import type {AppThunk} from '../../store';
import {persist} from '../app/persist';
import {selectNote} from './notes';
import {
  favoriteAdded,
  favoriteRemoved,
  mealDeleted,
  mealRated,
  noteNotSaved,
  noteSaved,
} from './slice';

type Saving = AppThunk<Promise<boolean>>;

export const addFavorite = (recipeId: string): Saving => {
  const favorite = {recipeId, createdAt: Date.now()};
  return persist(dao.insertFavorite(favorite), favoriteAdded(favorite));
};

export const removeFavorite = (recipeId: string): Saving =>
  persist(dao.deleteFavorite(recipeId), favoriteRemoved(recipeId));

/** An empty text removes the note. */
export const saveNote =
  (recipeId: string, text: string): AppThunk =>
  async (dispatch, getState) => {
    const id = selectNote(getState(), recipeId)?.id ?? randomUUID();
    const note = {id, recipeId, text, updatedAt: Date.now()};
    if (!(await dispatch(persist(dao.saveNote(note), noteSaved(note)))))
      dispatch(noteNotSaved(note));
  };

export const rateMeal = (id: string, rating: Rating): Saving =>
  persist(dao.updateMealRating(id, rating), mealRated({id, rating}));

export const deleteMeal = (id: string): Saving => persist(dao.deleteMeal(id), mealDeleted(id));
