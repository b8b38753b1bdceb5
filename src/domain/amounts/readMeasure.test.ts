import fc from 'fast-check';

import {describeWithSharedData, readSharedJsonl} from '../../../test/sharedData';
import {readMeasure} from './readMeasure';
import type {Unit} from './types';
import {isLength, unitSpellings} from './unitNames';

type Case = [name: string, text: string, qty: number | [number, number], unit: Unit | null];

const READABLE: Case[] = [
  ['a count', '7', 7, null],
  ['padding', ' 7\u00a0 cups \r\n', 7, 'cup'],
  ['no space before the unit', '320g', 320, 'g'],
  ['a decimal', '.75 kg', 0.75, 'kg'],
  ['a decimal comma', '2,5 dl', 2.5, 'dl'],
  ['a decimal comma after a zero', '0,250 kg', 0.25, 'kg'],
  ['a thousands comma', '1,200 g', 1200, 'g'],
  ['a spaced fraction', '3 / 4 cup', 0.75, 'cup'],
  ['a fraction slash', '3 1⁄2 cups', 3.5, 'cup'],
  ['a glyph', '3¼ lb.', 3.25, 'lb'],
  ['a hyphenated mixed number', '3-1/4 cups', 3.25, 'cup'],
  ['a mixed number with "and"', '3 and 1/2 tsp', 3.5, 'tsp'],
  ['a range', '5–7 tbsp', [5, 7], 'tbsp'],
  ['a range in words', '5 or 6 leaves', [5, 6], null],
  ['a range of fractions', '1/2-3/4 cup', [0.5, 0.75], 'cup'],
  ['a range up to a mixed number', '2-2 1/2 cups', [2, 2.5], 'cup'],
  ['a range across units', '800g-1kg', [800, 1000], 'g'],
  ['pounds and ounces', '2lb 4oz', 2.25, 'lb'],
  ['a sum', '1 cup plus 2 tbsp', 1.125, 'cup'],
  ['two systems', '225g/8oz', 225, 'g'],
  ['a restatement in brackets', '3 Tbsp (45 mL)', 3, 'tbsp'],
  ['a capital T', '3 T', 3, 'tbsp'],
  ['a small t', '3 t.', 3, 'tsp'],
  ['a hyphenated unit', '6-ounce', 6, 'oz'],
  ['a heaped spoon', '3 heaped tsp', 3, 'tsp'],
  ['a word that starts like a unit', '3 garlicky', 3, null],
  ['a hyphenated word that starts with a unit', '2 T-bone', 2, null],
  ['a count of packs', '3 x 250g', 3, null],
  ['a bracketed pack size', '3 (15 oz) cans', 3, null],
  ['a pack size after a dash', '2-15 oz cans', 2, null],
  ['a weight of a pack', '680g jar', 680, 'g'],
  ['a count of sized things', '4 3-inch sticks', 4, null],
  ['a number after words', 'Rind of 3', 3, null],
  ['a number after "juice"', 'Juice 3', 3, null],
  ['an approximation', 'about 3 cups', 3, 'cup'],
  ['a number word', 'Three large', 3, null],
  ['a fraction in words', 'half a cup', 0.5, 'cup'],
  ['an eighth in words', 'an eighth of a tsp', 0.125, 'tsp'],
  ['a number word before a fractional size', 'Three 1/2-pint tubs', 3, null],
  ['a range with a hanging hyphen', '4- to 5-pound', [4, 5], 'lb'],
  ['a range with hyphens throughout', '4-to-5 lb', [4, 5], 'lb'],
  ['a stray space before the hyphen', '6 -ounce', 6, 'oz'],
  ['a unit that describes a shape', '5 cup-shaped', 5, null],
  ['a kind of cup', '2 metric cups', 2, 'cup'],
  ['a count before a quotation', '3 "baby"', 3, null],
  ['a count after a label', 'To finish: 3', 3, null],
];

const UNREADABLE: [name: string, text: string][] = [
  ['nothing', ''],
  ['no number', 'a generous pinch'],
  ['a size', '5cm chunk'],
  ['a size in inch marks', '1 1/2" piece'],
  ['a size in two dimensions', '5 x 5cm'],
  ['a size in three dimensions', '4x2x1-inch'],
  ['a strength', '100 proof'],
  ['a percentage', '85%'],
  ['a number in a name', 'Heinz 57'],
  ['a size without a count', 'Tin (200g)'],
  ['a number inside an adjective', '7-bone joint'],
  ['a garbled fraction', '2¤ cups'],
  ['a fraction that lost its end', '2 1/ cups'],
  ['a sum with one unit', '1/4 plus 1/8 tsp'],
  ['zero', '0 g'],
  ['a division by zero', '1/0'],
  ['a negative', '-2 cups'],
  ['a falling range', '3-2'],
  ['a mixed number without its space', '11/2 cups'],
  ['half-and-half', 'half and half'],
  ['a long line of digits', '1'.repeat(100_000)],
];

describe('readMeasure', () => {
  test.each(READABLE)('reads %s', (_, text, quantity, unit) => {
    const [qty, qtyMax = null] = [quantity].flat();
    expect(readMeasure(text)).toEqual({qty, qtyMax, unit, rawMeasure: text, scalable: true});
  });

  test.each(UNREADABLE)('does not guess at %s', (_, text) => {
    const unread = {qty: null, qtyMax: null, unit: null, rawMeasure: text, scalable: false};
    expect(readMeasure(text)).toEqual(unread);
  });

  test('reads every spelling of every unit, in any case', () => {
    for (const [spelling, unit] of unitSpellings('en')) {
      const capitalized = spelling.charAt(0).toUpperCase() + spelling.slice(1);
      for (const written of [spelling, `${spelling}.`, capitalized, spelling.toUpperCase()]) {
        const read = readMeasure(`2 ${written}`);
        expect([written, read.unit]).toEqual([written, isLength(unit) ? null : unit]);
      }
    }
  });

  test('gives a positive quantity or none for any text', () => {
    const piece = fc.constantFrom(...'0 1 25 ½ / - . , ( ) x g oz T to half can'.split(' '), ' ');
    const text = fc.oneof(fc.string({unit: 'binary'}), fc.string({unit: piece}));
    const holds = (measure: string): boolean => {
      const {qty, qtyMax, scalable} = readMeasure(measure);
      return qty === null ? !scalable : qty > 0 && qty < Infinity && (qtyMax ?? Infinity) > qty;
    };
    fc.assert(fc.property(text, holds), {seed: 1, numRuns: 3000});
  });
});

describeWithSharedData('readMeasure on published measures', () => {
  test('is exactly right on at least 99%', () => {
    type Label = {text: string; qty: number | null; qtyMax: number | null} & Record<
      string,
      unknown
    >;
    const labels = readSharedJsonl<Label>('measures.jsonl');
    const same = (a: number | null, b: number | null): boolean => a?.toFixed(4) === b?.toFixed(4);
    const right = labels.filter((label) => {
      const {qty, qtyMax, unit, scalable} = readMeasure(label.text);
      const sameQuantity = same(qty, label.qty) && same(qtyMax, label.qtyMax);
      return sameQuantity && unit === label.unit && scalable === label.scalable;
    });
    process.stdout.write(`Measures exactly right: ${right.length} of ${labels.length}\n`);
    expect(right.length / labels.length).toBeGreaterThanOrEqual(0.99);
  });
});
