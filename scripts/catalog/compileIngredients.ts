import {isCatalogAmount, UNSCALED_AMOUNTS} from '../../src/domain/amounts/ingredientLine';
import {LANGUAGES} from '../../src/domain/language';
import type {CatalogIngredient} from '../../src/domain/recipes/catalogTypes';
import type {IngredientShare} from '../../src/domain/recipes/types';
import type {Report} from './problems';
import type {RecipeFile} from './schemas';
import {inflectPreparation, type Vocabulary} from './vocabulary';

const SHARE_TOLERANCE = 1e-6;

const isCount = (amount: string): boolean => !/[a-z]/.test(amount);

export const compileIngredients = (
  recipe: RecipeFile,
  vocabulary: Vocabulary,
  report: Report,
): CatalogIngredient[] =>
  recipe.ingredients.map(({item, amount, prep, whole}, order) => {
    const field = `ingredients.${order}`;
    const ingredient = vocabulary.ingredients.get(item);
    const pattern = prep === undefined ? undefined : vocabulary.preparations.get(prep);

    if (!ingredient) report(`${field}.item`, `Unknown ingredient "${item}"`);
    if (recipe.ingredients.findIndex((other) => other.item === item) !== order) {
      report(`${field}.item`, `"${item}" is listed twice; divide one line with shares`);
    }
    if (!isCatalogAmount(amount)) report(`${field}.amount`, `Cannot read "${amount}"`);
    if (ingredient && isCount(amount) && !LANGUAGES.every((l) => ingredient.nouns[l].countable)) {
      report(`${field}.amount`, `"${item}" has no plural, so it needs a unit`);
    }
    if (prep !== undefined && !pattern) report(`${field}.prep`, `Unknown preparation "${prep}"`);

    return {
      item,
      amount,
      prep: ingredient && pattern && inflectPreparation(pattern, ingredient),
      prepIsState: pattern?.state,
      whole,
    };
  });

/** Each step's ingredients, checked so that the steps together use every line exactly once. */
export const compileUses = (recipe: RecipeFile, report: Report): IngredientShare[][] => {
  const uses = recipe.steps.map((step, index) =>
    step.uses.map((use) => {
      const [item, numerator = 1, denominator = 1] = use.split(/[ /]/);
      const order = recipe.ingredients.findIndex((ingredient) => ingredient.item === item);
      if (order < 0) report(`steps.${index}.uses`, `"${item}" is not among the ingredients`);
      return {order, share: Number(numerator) / Number(denominator)};
    }),
  );

  recipe.ingredients.forEach(({item, amount}, order) => {
    const total = uses.flat().reduce((sum, use) => sum + (use.order === order ? use.share : 0), 0);
    const mayRepeat = (UNSCALED_AMOUNTS as readonly string[]).includes(amount);
    if (total < 1 - SHARE_TOLERANCE) {
      report(`ingredients.${order}`, `"${item}" is unused, wholly or in part`);
    } else if (total > 1 + SHARE_TOLERANCE && !mayRepeat) {
      report(`ingredients.${order}`, `"${item}" is over-used: its shares add up to more than 1`);
    }
  });
  return uses;
};
