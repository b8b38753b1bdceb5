import type {Recipe, Step} from '../recipes/types';
import {showTemperatures} from '../steps/showTemperatures';
import type {Portioning} from './scaledLines';

export interface ShownStep {
  text: string;
}

/** A step as the recipe page, cook mode and speech give it, for these servings and units. */
export const shownStep = (recipe: Recipe, step: Step, {units}: Portioning): ShownStep => ({
  text: showTemperatures(step.text, recipe.language, units),
});
