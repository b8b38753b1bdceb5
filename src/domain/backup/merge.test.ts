import fc from 'fast-check';

import {mergeNotes, mergeSettings} from './merge';

const note = (text) => ({id: 'note', recipeId: 'soup', text, updatedAt: 1});
const merged = (own, other) => mergeNotes([note(own)], [note(other)])[0]?.text ?? own;

test.each([
  ['More basil', 'More basil', 'More basil'],
  ['More basil', 'Less salt', 'More basil\n\nLess salt'],
  ['no salt', 'salt', 'no salt\n\nsalt'],
  ['More basil', 'More basil\nLess salt', 'More basil\nLess salt'],
  ['More basil\nLess salt', 'Less salt \r\n', 'More basil\nLess salt'],
  ['a'.repeat(2000), 'b'.repeat(2000), `${'a'.repeat(2000)}\n\n${'b'.repeat(2000)}`],
])('two notes are both kept, case %#', (own, other, text) => {
  expect(merged(own, other)).toBe(text);
});

test('merging a note a second time adds nothing', () => {
  const text = fc.string({unit: fc.constantFrom('a', 'b', ' ', '\n'), minLength: 1});
  fc.assert(
    fc.property(text, text, (own, other) => {
      expect(mergeNotes([note(merged(own, other))], [note(other)])).toEqual([]);
    }),
    {seed: 1},
  );
});

test("lists are united, the device's choices stand, and the backup fills in the rest", () => {
  expect(
    mergeSettings(
      {theme: 'light', autoRead: false, diet: null, leftOutGroups: ['egg', 'soy']},
      {theme: 'dark', autoRead: true, diet: 'vegan', leftOutGroups: ['soy', 'peanut'], people: 3},
    ),
  ).toEqual({
    theme: 'light',
    autoRead: false,
    diet: 'vegan',
    leftOutGroups: ['egg', 'soy', 'peanut'],
    people: 3,
  });
});
