import fc from 'fast-check';

import {describeWithSharedData, readSharedJson} from '../../../test/sharedData';
import {shownSize} from '../../../test/shownSize';
import type {IngredientLine} from './ingredientLine';
import {onlineLine} from './onlineLine';
import {type Unit, UNIT_SYSTEMS, type UnitSystem} from './types';
import {unitSpelled} from './unitNames';
import {UNITS} from './units';
import {type WordedIngredient, wordIngredient} from './wordIngredient';

const SERVINGS = Array.from({length: 12}, (_, index) => index + 1);
const RUNS = {seed: 1, numRuns: 600};

const lineOf = (measure: string, name = 'thing', isDrink = false): IngredientLine =>
  onlineLine({recipeId: 'r', order: 0, name, measure, lookUp: () => undefined, isDrink});

const word = (line: IngredientLine, factor: number, units: UnitSystem): WordedIngredient =>
  wordIngredient(line, {factor, units, language: 'en'});

/** Half the widest gap between allowed values, or the smallest value where that is more. */
const allowedError = (size: number, unit: Unit | null, units: UnitSystem): number => {
  const nearestQuarter = (one: number): number => Math.max(one / 8, one / 4 - size);
  if (unit === null) return nearestQuarter(1);
  const isSpooned = UNITS[unit].dimension === 'volume' && size < UNITS.tsp.size;
  if (units === 'metric' && !isSpooned)
    return size >= 999 ? size * 0.02 : Math.max(0.05, 0.1 - size);
  if (UNITS[unit].dimension === 'volume') return size >= 30 ? size * 0.05 : UNITS.tsp.size / 4;
  return size >= 4 * UNITS.oz.size ? size * 0.05 : nearestQuarter(UNITS.oz.size);
};

const quantity = fc.oneof(
  fc.integer({min: 1, max: 96}).map((eighths) => eighths / 8),
  fc.integer({min: 1, max: 2000}),
);
const unit = fc.constantFrom<Unit | null>(null, ...(Object.keys(UNITS) as Unit[]));
const base = fc.constantFrom(...SERVINGS);
const system = fc.constantFrom(...UNIT_SYSTEMS);

describe('for every amount, at 1–12 servings and in both systems', () => {
  test('the amount shown is positive, within its rounding, and never less for more servings', () => {
    const property = fc.property(
      quantity,
      unit,
      base,
      system,
      (qty, written, baseServings, units) => {
        const line = lineOf(`${qty.toFixed(4)} ${written ?? ''}`);
        let previous = Number.MIN_VALUE;
        for (const servings of SERVINGS) {
          const factor = servings / baseServings;
          if (factor === 1) continue;
          const size = qty * factor * (written ? UNITS[written].size : 1);
          const shown = shownSize(word(line, factor, units).amount);
          expect(shown).toBeGreaterThanOrEqual(previous * (1 - 1e-9));
          expect(Math.abs(shown - size)).toBeLessThanOrEqual(
            allowedError(size, written, units) + 1e-6,
          );
          previous = shown;
        }
      },
    );
    fc.assert(property, RUNS);
  });

  test('a line is the same after other servings, other units and storage', () => {
    const property = fc.property(quantity, unit, base, system, (qty, written, servings, units) => {
      const line = lineOf(`${qty} ${written ?? ''}`);
      const first = word(line, 1, units);
      UNIT_SYSTEMS.forEach((other) => word(line, servings / 4, other));
      expect(word(JSON.parse(JSON.stringify(line)) as IngredientLine, 1, units)).toEqual(first);
    });
    fc.assert(property, RUNS);
  });

  test('any measure and name can be worded', () => {
    const text = fc.string({
      unit: fc.constantFrom(
        ...'1 200 ½ ( ) , / x g a or per each can stick of cut é'.split(' '),
        ' ',
      ),
    });
    const property = fc.property(text, text, system, (measure, name, units) => {
      expect(word(lineOf(measure, name), 2, units).text).not.toMatch(/NaN|undefined|Infinity/);
    });
    fc.assert(property, RUNS);
  });
});

describeWithSharedData('the lines of published recipes', () => {
  type Published = {ingredients: {name: string; measure: string | null}[]};
  const lines = ['meals.json', 'drinks.json'].flatMap((file) =>
    readSharedJson<Published[]>(file)
      .flatMap(({ingredients}) => ingredients)
      .map(({name, measure}) => lineOf(measure ?? '', name, file === 'drinks.json')),
  );

  test('never show 0, NaN or stray spaces', () => {
    const texts = lines.flatMap((line) =>
      UNIT_SYSTEMS.flatMap((units) =>
        [1 / 12, 1, 3].map((factor) => word(line, factor, units).text),
      ),
    );
    expect(texts.filter((text) => /^$|^0(?!\.)|NaN|undefined| {2}| ,/.test(text))).toEqual([]);
  });

  test('lose no word of the measure, apart from units and numbers', () => {
    const losesWord = (line: IngredientLine): boolean => {
      const text = word(line, 2, 'us').text.toLowerCase();
      const words = line.rawMeasure.toLowerCase().match(/[a-z]{3,}/g) ?? [];
      return words.some(
        (it) => !unitSpelled(it, 'en') && !/half|one/.test(it) && !text.includes(it.slice(0, 3)),
      );
    };
    expect(lines.filter(losesWord).map(({rawMeasure}) => rawMeasure)).toEqual([]);
  });
});
