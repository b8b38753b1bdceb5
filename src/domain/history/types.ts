import type {Effort, MealType, Vibe} from '../recipes/tags';

// Every time is in epoch milliseconds.

export interface Favorite {
  recipeId: string;
  createdAt: number;
}

export const MAX_NOTE_LENGTH = 2000;

export interface Note {
  id: string;
  recipeId: string;
  text: string;
  updatedAt: number;
}

export const RATINGS = [1, 2, 3, 4, 5] as const;
export type Rating = (typeof RATINGS)[number];

export interface MealLog {
  id: string;
  recipeId: string;
  cookedAt: number;
  servings: number;
  rating: Rating | null;
  mealType: MealType;
  vibe: Vibe;
  effort: Effort;
}
