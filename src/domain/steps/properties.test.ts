import * as fc from 'fast-check';
import {onlineLine} from '../amounts/onlineLine';
import {UNIT_SYSTEMS} from '../amounts/types';
import {LANGUAGES} from '../language';
import {findDurations} from './durations';
import {showTemperatures} from './showTemperatures';
import {splitSteps} from './splitSteps';
import {spokenText} from './spokenText';
import {stepSpans} from './stepSpans';
import {findTemperatures} from './temperatures';

const SEEDED = {seed: 7, numRuns: 400};

const PIECES = `0 1 2 4 30 180 350 ½ / - – . , : ( ) ' ° º C F h min hour heure hora and et y a à or
  half demi media entre th gas fan oven oil Stir SAUCE tbsp. approx. constructor`.split(/\s+/);
const cookingText = fc
  .array(fc.tuple(fc.constantFrom(...PIECES), fc.constantFrom('', ' ', ' ', ' ', '\n')), {
    maxLength: 150,
    size: 'max',
  })
  .map((pieces) => pieces.flat().join(''));
const anyText = fc.oneof(cookingText, fc.string({unit: 'binary'}));
const language = fc.constantFrom(...LANGUAGES);
const units = fc.constantFrom(...UNIT_SYSTEMS);

test('times and temperatures are finite, in order and apart', () => {
  fc.assert(
    fc.property(anyText, language, (text, lang) => {
      const durations = findDurations(text, lang);
      const temperatures = findTemperatures(text, lang);
      for (const found of [durations, temperatures]) {
        const places = found.flatMap(({start, end}) => [start, end]);
        expect(places).toEqual([...places].sort((left, right) => left - right));
      }
      expect(temperatures.every(({value}) => Number.isFinite(value))).toBe(true);
      for (const {seconds, fromSeconds} of durations) {
        expect(seconds).toBeGreaterThanOrEqual(fromSeconds ?? 1);
        expect(seconds).toBeLessThanOrEqual(12 * 3600);
      }
    }),
    SEEDED,
  );
});

test('spans join to the shown text, which can be spoken', () => {
  fc.assert(
    fc.property(anyText, anyText, language, units, (text, name, lang, system) => {
      const line = onlineLine({
        recipeId: 'r',
        order: 0,
        name,
        measure: '',
        lookUp: () => undefined,
        isDrink: false,
      });
      const spans = stepSpans(
        {ingredients: [line], language: lang},
        showTemperatures(text, lang, system),
      );
      const shown = showTemperatures(text, lang, system);
      expect(spans.map((span) => span.text).join('')).toBe(shown);
      expect(spokenText(shown, lang)).not.toMatch(/NaN|undefined|Infinity/);
    }),
    SEEDED,
  );
});

test('splitting loses no word and makes no empty step', () => {
  const wordsOf = (text: string): string => text.replace(/[^\p{L}]|º/gu, '');
  fc.assert(
    fc.property(anyText, language, (text, lang) => {
      const steps = splitSteps(text, lang);
      expect(wordsOf(steps.join(' '))).toBe(wordsOf(text));
      expect(steps.filter((step) => step.trim() === '')).toEqual([]);
    }),
    SEEDED,
  );
});
