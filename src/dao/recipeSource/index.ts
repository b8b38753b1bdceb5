import {parseUrl} from '../../domain/online/imageUri';
import {createHttpSource} from './httpSource';
import {standInSource} from './standInSource';
import type {RecipeSource} from './types';

const setting = (value: unknown): string => (typeof value === 'string' ? value.trim() : '');

// Expo puts these values into the bundle only where they are spelled out in full.
const apiUrl = setting(process.env.EXPO_PUBLIC_RECIPE_API_URL);
const imageOrigin = setting(process.env.EXPO_PUBLIC_RECIPE_IMAGE_ORIGIN);

export const recipeSource: RecipeSource = apiUrl ? createHttpSource(apiUrl) : standInSource;

/** The only origins that recipe images are loaded from. */
export const imageOrigins: string[] = [apiUrl, imageOrigin].flatMap(
  (address) => parseUrl(address)?.origin ?? [],
);
