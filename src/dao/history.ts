import type {Favorite, MealLog, Note, Rating} from '../domain/history/types';
import {readAll, readJson, write, writeLatest} from './database';
import {FavoriteSchema, MealSchema, NoteSchema} from './schemas';
import {keepSoundRows} from './setAside';

export const readFavorites = async (): Promise<Favorite[]> =>
  keepSoundRows(
    'favorites',
    'recipeId',
    FavoriteSchema,
    await readAll('SELECT * FROM favorites ORDER BY createdAt DESC'),
  );

export const insertFavorite = ({recipeId, createdAt}: Favorite): Promise<void> =>
  write('INSERT OR IGNORE INTO favorites VALUES (?, ?)', recipeId, createdAt);

export const deleteFavorite = (recipeId: string): Promise<void> =>
  write('DELETE FROM favorites WHERE recipeId = ?', recipeId);

export const readNotes = async (): Promise<Note[]> =>
  keepSoundRows('notes', 'recipeId', NoteSchema, await readAll('SELECT * FROM notes'));

/** An empty text removes the note. */
export const saveNote = ({recipeId, id, text, updatedAt}: Note): Promise<void> => {
  const key = `note ${recipeId}`;
  return text === ''
    ? writeLatest(key, 'DELETE FROM notes WHERE recipeId = ?', recipeId)
    : writeLatest(
        key,
        'INSERT OR REPLACE INTO notes VALUES (?, ?, ?, ?)',
        recipeId,
        id,
        text,
        updatedAt,
      );
};

/** Thousands of meals cross from SQLite faster as one JSON text than as rows. */
export const readMeals = async (): Promise<MealLog[]> =>
  keepSoundRows(
    'mealLogs',
    'id',
    MealSchema,
    await readJson(
      `SELECT json_group_array(json_object(
       'id', id, 'recipeId', recipeId, 'cookedAt', cookedAt, 'servings', servings,
       'rating', rating, 'mealType', mealType, 'vibe', vibe, 'effort', effort
     ) ORDER BY cookedAt DESC) AS json FROM mealLogs`,
    ),
  );

export const insertMeal = (meal: MealLog): Promise<void> =>
  write(
    'INSERT OR IGNORE INTO mealLogs VALUES (?, ?, ?, ?, ?, ?, ?, ?)',
    meal.id,
    meal.recipeId,
    meal.cookedAt,
    meal.servings,
    meal.rating,
    meal.mealType,
    meal.vibe,
    meal.effort,
  );

export const updateMealRating = (id: string, rating: Rating): Promise<void> =>
  write('UPDATE mealLogs SET rating = ? WHERE id = ?', rating, id);

export const deleteMeal = (id: string): Promise<void> =>
  write('DELETE FROM mealLogs WHERE id = ?', id);
