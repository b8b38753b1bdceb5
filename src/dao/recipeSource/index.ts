import {parseUrl} from '../../domain/online/imageUri';
import {createHttpSource} from './httpSource';
import {standInSource} from './standInSource';
import type {RecipeSource} from './types';

// Expo puts these values into the bundle only where they are spelled out in full.
const apiUrl = process.env.EXPO_PUBLIC_RECIPE_API_URL?.trim();
const imageOrigin = process.env.EXPO_PUBLIC_RECIPE_IMAGE_ORIGIN?.trim();

export const recipeSource: RecipeSource = apiUrl ? createHttpSource(apiUrl) : standInSource;

/** The only origins that recipe images are loaded from. */
export const imageOrigins: string[] = [apiUrl, imageOrigin].flatMap(
  (address) => parseUrl(address ?? '')?.origin ?? [],
);
