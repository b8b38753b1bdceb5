import {roundTo, WHOLES} from '../amounts/fractions';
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

/** Whole things are dealt out, so that 5 sheets in two halves are 3 and 2, and not 3 and 3. */
const factorOf = (recipe: Recipe, use: IngredientShare, servings: number): number => {
  const factor = servings / recipe.baseServings;
  const {qty, unit, isWhole} = recipe.ingredients[use.order] ?? {};
  if (use.share === 1 || !isWhole || !qty || unit) return factor * use.share;
  const all = recipe.steps.flatMap(({uses}) => uses).filter(({order}) => order === use.order);
  const before = all
    .slice(0, Math.max(0, all.indexOf(use)))
    .reduce((sum, {share}) => sum + share, 0);
  const dealt = (share: number): number => roundTo(roundTo(qty * factor, WHOLES) * share, WHOLES);
  return (dealt(before + use.share) - dealt(before)) / qty;
};

/** The lines that `uses` names, or else all of them, worded for these servings and units. */
export const scaledLines = (
  recipe: Recipe,
  {servings, units}: Portioning,
  uses: IngredientShare[] = recipe.ingredients.map(({order}) => ({order, share: 1})),
): ScaledLine[] =>
  uses.flatMap((use) => {
    const {order, isTotal} = use;
    const line = recipe.ingredients[order];
    if (!line) return [];
    const {language} = recipe;
    const factor = factorOf(recipe, use, servings);
    const worded = wordIngredient(line, {factor, units, language});
    const hints = [isTotal && line.scalable && LINE_WORDS[language].total, worded.hint];
    return [{order, ...worded, hint: hints.filter(Boolean).join(', ') || null}];
  });
