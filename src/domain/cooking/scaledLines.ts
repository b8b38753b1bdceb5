import {LINE_WORDS} from '../amounts/lineWords';
import type {UnitSystem} from '../amounts/types';
import {type WordedIngredient, wordIngredient} from '../amounts/wordIngredient';
import type {IngredientShare, Recipe} from '../recipes/types';

export interface Portioning {
  servings: number;
  units: UnitSystem;
}

export interface ScaledLine extends WordedIngredient {
  order: number;
}

/** The lines that `uses` names, or else all of them, worded for these servings and units. */
export const scaledLines = (
  recipe: Recipe,
  {servings, units}: Portioning,
  uses: IngredientShare[] = recipe.ingredients.map(({order}) => ({order, share: 1})),
): ScaledLine[] =>
  uses.flatMap(({order, share, isTotal}) => {
    const line = recipe.ingredients[order];
    if (!line) return [];
    const {language, baseServings} = recipe;
    const factor = (servings / baseServings) * share;
    const worded = wordIngredient(line, {factor, units, language});
    const hints = [isTotal && line.scalable && LINE_WORDS[language].total, worded.hint];
    return [{order, ...worded, hint: hints.filter(Boolean).join(', ') || null}];
  });
