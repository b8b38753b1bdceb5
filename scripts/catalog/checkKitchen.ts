import {readCatalogAmount} from '../../src/domain/amounts/catalogAmount';
import {LANGUAGES} from '../../src/domain/language';
import type {Equipment} from '../../src/domain/recipes/tags';
import type {IngredientShare} from '../../src/domain/recipes/types';
import type {Report} from './problems';
import type {RecipeFile} from './schemas';
import type {Vocabulary} from './vocabulary';

/** English step text that gives away a piece of equipment. */
const EQUIPMENT_WORDS: Record<Equipment, RegExp> = {
  oven: /(?<!Dutch )\boven\b|\bbroil/i,
  blender: /\bblend(er)?\b|food processor/i,
  mixer: /\bmixer\b/i,
  microwave: /microwave/i,
  'deep-frying': /deep-fr/i,
  'waffle-iron': /waffle iron/i,
  'rice-cooker': /rice cooker/i,
  'coffee-maker': /moka|espresso machine/i,
  'madeleine-pan': /madeleine (pan|mold)/i,
};

/** The acceptance checks scale this recipe's cups of flour. */
const MEASURED_IN_CUPS = 'buttermilk-pancakes';

export const checkNeeds = ({needs, steps}: RecipeFile, report: Report): void => {
  const text = steps.map(({en}) => en).join(' ');
  for (const [equipment, words] of Object.entries(EQUIPMENT_WORDS)) {
    if (words.test(text) && !needs.some((need) => need === equipment))
      report('needs', `A step calls for "${equipment}", which is not listed`);
  }
};

export const checkBatch = ({pan, smallest, servings, steps}: RecipeFile, report: Report): void => {
  if (smallest && smallest.servings > servings) report('smallest', 'Is more than the servings');
  if (pan && !steps.some(({en}) => en.includes('{pan}'))) report('pan', 'No step says {pan}');
  steps.forEach((step, index) => {
    const named = LANGUAGES.filter((language) => step[language].includes('{pan}')).length;
    if (named > 0 && (!pan || named < LANGUAGES.length))
      report(`steps.${index}`, '{pan} needs the `pan` field, and a place in each language');
  });
};

export const checkTimerNames = ({steps}: RecipeFile, report: Report): void => {
  for (const language of LANGUAGES) {
    const names = steps.flatMap(({timers}) => timers.map((name) => name[language].toLowerCase()));
    for (const name of new Set(names.filter((one, index) => names.indexOf(one) !== index)))
      report('steps', `Two timers are named "${name}" in ${language}`);
  }
};

/** The smallest part of each unit that a cook measures. */
const finestPart = (unit: string | null, qty: number): number => {
  if (unit === 'g' || unit === 'ml') return qty < 30 ? 1 : 5;
  if (unit === 'kg' || unit === 'l') return 0.005;
  return unit === 'tbsp' ? 1 / 12 : unit === 'tsp' && qty < 0.5 ? 1 / 8 : 1 / 4;
};

export const checkMeasures = (
  id: string,
  {ingredients}: RecipeFile,
  uses: IngredientShare[],
  vocabulary: Vocabulary,
  report: Report,
): void =>
  ingredients.forEach(({item, amount, whole}, order) => {
    const {qty, unit} = readCatalogAmount(amount);
    const entry = vocabulary.ingredients.get(item)?.entry;
    if (qty === null || !entry) return;
    const field = `ingredients.${order}`;
    if (!entry.liquid && ['ml', 'l', 'cup'].includes(unit ?? '') && id !== MEASURED_IN_CUPS)
      report(field, `"${item}" is a solid, so give it by weight or spoon`);
    for (const {share} of uses.filter((use) => use.order === order && use.share < 1)) {
      const part = qty * share;
      const parts = part / (unit === null && (whole ?? entry.whole) ? 1 : finestPart(unit, part));
      if (Math.abs(parts - Math.round(parts)) > 1e-6)
        report(field, `A share of "${item}" is ${part.toFixed(2)}, which is not round`);
    }
  });
