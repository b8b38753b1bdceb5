import fc from 'fast-check';

import {shownSize, shownTerms} from '../../../test/shownSize';
import {catalogEntries} from '../../dao/catalogIndex';
import {catalogRecipe} from '../../dao/catalogRecipes';
import {UNIT_SYSTEMS} from '../amounts/types';
import {UNITS} from '../amounts/units';
import {LANGUAGES} from '../language';
import {spokenText} from '../steps/spokenText';
import {scaledLines} from './scaledLines';
import {shownStep} from './shownStep';

const SLIP = /undefined|NaN|Infinity|\bnull\b|[{}]| {2}|(?<![\d.,])0([.,]0+)?(?![\d.,])/;
const UNSPOKEN = /[⅛¼⅓½⅔¾+×°]|\d (?:k?g|ml|l|[cm]m|oz|lb|tb?sp|po|c\. à|cdt?a)(?![\p{L}'’])/u;
const OTHER_SYSTEM = {
  us: /\d [cm]m\b|°C/,
  metric: /inch(?:es)?\b(?<=[\d¼-¾⅓⅔⅛].inch(?:es)?)|[\d¼-¾⅓⅔⅛] po\b|pulgada|°F/,
};

const WHOLE_EGGS_AND_NAME = /\d+ (?:egg|œuf|huevo)s? \+| (?:beaten|d'|de ).*/g;

const dimensionOf = ({unit}) => UNITS[unit]?.dimension;

/** Half the widest gap between the values that may be shown. */
const allowedError = (size, term, units, isConverted) => {
  if (term.unit === null) return 1 / 8;
  if (UNITS[term.unit].system === 'metric' && isConverted) return size * 0.03 + 0.5;
  if (UNITS[term.unit].system === 'metric') return size >= 999 ? size * 0.02 : 0.1;
  if (dimensionOf(term) === 'volume') return size >= 30 ? size * 0.05 : 1.25;
  return size >= 4 * 28.35 ? size * 0.05 : 28.35 / 8;
};

/** The rules that a worded line breaks. */
const faultsOf = (line, {amount, text, hint}, factor, units, language) => {
  const rules = {
    slip: SLIP.test(`${text} ${hint ?? ''}`),
    unspoken: UNSPOKEN.test(spokenText(text, language)),
  };
  if (line.qty !== null && line.qtyMax === null) {
    const [lead, extra] = shownTerms(amount, language);
    const exact = line.qty * factor * (UNITS[line.unit]?.size ?? 1);
    const isConverted = dimensionOf(lead) !== dimensionOf(line);
    const density = (line.gramsPerCup / 240) ** (dimensionOf(line) === 'volume' ? 1 : -1);
    const size = isConverted ? exact * density : exact;
    const shown = shownSize(amount, language);
    const isSpooned = ['tsp', 'tbsp'].includes(line.unit) && line.consistency === 'solid';
    Object.assign(rules, {
      wrong:
        line.isWhole && !line.unit
          ? !Number.isInteger(shown) || Math.abs(shown - size) >= 1
          : Math.abs(shown - size) > allowedError(size, lead, units, isConverted) + 1e-6,
      solidInMilliliters: isSpooned && lead.unit === 'ml',
      cupsInMetric: units === 'metric' && ['cup', 'oz', 'lb', 'quart'].includes(lead.unit),
      scoopedByWeight: units === 'us' && line.scooped && dimensionOf(lead) === 'weight',
      underHalfAnOunce: lead.unit === 'oz' && size < 14,
      manyTeaspoons: extra?.unit === 'tsp' && extra.value > 2,
      eggHint:
        line.isEgg &&
        hint !== null &&
        Math.abs(shownSize(hint.replace(WHOLE_EGGS_AND_NAME, ''), language) - (shown % 1) * 45) >
          1.25,
    });
  }
  return Object.keys(rules).filter((rule) => rules[rule]);
};

const faultsIn = (recipe, portioning) => {
  const {servings, units} = portioning;
  const uses = [
    ...recipe.ingredients.map(({order}) => ({order, share: 1})),
    ...recipe.steps.flatMap((step) => step.uses).filter(({share}) => share !== 1),
  ];
  const lines = scaledLines(recipe, portioning, uses).flatMap((worded, index) => {
    const factor = (servings / recipe.baseServings) * uses[index].share;
    return faultsOf(recipe.ingredients[worded.order], worded, factor, units, recipe.language).map(
      (rule) => `${rule}: ${worded.text} (${worded.hint})`,
    );
  });
  const steps = recipe.steps
    .map((step) => shownStep(recipe, step, portioning).text)
    .filter((text) => /[{}]/.test(text) || OTHER_SYSTEM[units].test(text));
  return [...lines, ...steps].map((fault) => `${recipe.id} for ${servings}: ${fault}`);
};

const SETTINGS = LANGUAGES.flatMap((language) => UNIT_SYSTEMS.map((units) => [language, units]));

test.each(SETTINGS.map((setting, seed) => [...setting, seed]))(
  'in %s and %s units, every recipe can be measured and spoken at any servings',
  (language, units, seed) => {
    const drawn = fc.uniqueArray(fc.integer({min: 1, max: 12}), {minLength: 2, maxLength: 2});
    const faults = fc
      .sample(drawn, {seed, numRuns: catalogEntries.length})
      .flatMap((all, index) => {
        const recipe = catalogRecipe(catalogEntries[index].id, language);
        return all.flatMap((servings) => faultsIn(recipe, {servings, units}));
      });
    expect(faults.slice(0, 5)).toEqual([]);
  },
);
