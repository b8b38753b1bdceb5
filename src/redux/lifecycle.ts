import {createAction} from '@reduxjs/toolkit';

import type {Cook} from '../domain/cooking/cook';
import type {Favorite, MealLog, Note} from '../domain/history/types';
import type {RecipeSummary} from '../domain/recipes/types';
import type {Settings} from '../domain/settings/settings';
import type {Timer} from '../domain/timers/timer';

// The moments that several slices answer.

/** What the first screen needs has been read. */
export const opened = createAction<{
  settings: Settings;
  timers: Timer[];
  cooks: Cook[];
  askedForAlerts: boolean;
}>('opened');

/** What a recipe's page needs has been read, after the first screen. */
export const marksLoaded = createAction<{favorites: Favorite[]; notes: Note[]}>('marksLoaded');

/** What runs to thousands with use has been read, last of all. */
export const libraryLoaded = createAction<{
  meals: MealLog[];
  onlineRecipes: RecipeSummary[];
}>('libraryLoaded');

export const dataCleared = createAction<{settings: Settings}>('dataCleared');
