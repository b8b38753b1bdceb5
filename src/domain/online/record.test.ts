import * as fc from 'fast-check';
import {readRecord} from './record';
import {readReply} from './reply';

const LEEK = {name: 'leek', measure: '2'};
const SOUP = {id: 's1', title: 'Leek soup', instructions: 'Simmer.', ingredients: [LEEK]};

describe('ordinary untidiness is read', () => {
  test.each<[string, object, object]>([
    [
      'only the required fields',
      {},
      {category: null, area: null, image: null, tags: [], servings: null},
    ],
    ['a numeric id', {id: 52}, {sourceId: '52'}],
    ['padding', {id: ' s1 ', title: ' Leek \n soup '}, {sourceId: 's1', title: 'Leek soup'}],
    [
      'null and blank fields',
      {category: ' ', area: null, tags: null},
      {category: null, area: null, tags: []},
    ],
    [
      'unusable optional fields',
      {image: {}, tags: 3, servings: 'lots'},
      {image: null, tags: [], servings: null},
    ],
    ['control characters', {title: 'Leek soup\u0000'}, {title: 'Leek soup'}],
    ['half an emoji', {id: 'a\ud83c', title: '\udf36 🌶'}, {sourceId: 'a\ufffd', title: '\ufffd 🌶'}],
    ['HTML, once', {title: '<b>Mac</b> &amp; &amp;lt;cheese'}, {title: 'Mac & &lt;cheese'}],
    [
      'signs that are not HTML',
      {title: 'Fry <a min> salt&notes'},
      {title: 'Fry <a min> salt&notes'},
    ],
    ['a script', {instructions: 'Stir.<script>x()</script>'}, {instructions: 'Stir.'}],
    [
      'an id and an address that look like HTML',
      {id: '<b>', image: '?a&amp;b'},
      {sourceId: '<b>', image: '?a&amp;b'},
    ],
    ['servings in words', {servings: '4-6 servings'}, {servings: 4}],
    [
      'a whole line in the name',
      {ingredients: [{name: '½ cup of milk'}, {name: '7-Up'}]},
      {
        ingredients: [
          {name: 'milk', measure: '½ cup'},
          {name: '7-Up', measure: ''},
        ],
      },
    ],
    ['tags in one string', {tags: 'Soup, Warm,,'}, {tags: ['Soup', 'Warm']}],
    ['tags in a list', {tags: [' Soup', null]}, {tags: ['Soup']}],
    ['servings as text', {servings: '6'}, {servings: 6}],
    ['no servings at all', {servings: 0}, {servings: null}],
    ['a numeric measure', {ingredients: [{name: 'leek', measure: 2}]}, {ingredients: [LEEK]}],
    [
      'a null measure',
      {ingredients: [{name: 'salt', measure: null}]},
      {ingredients: [{name: 'salt', measure: ''}]},
    ],
    [
      'empty slots',
      {ingredients: [null, '', {}, {name: ' ', measure: null}, LEEK]},
      {ingredients: [LEEK]},
    ],
    ['100 ingredients and empty slots', {ingredients: [...Array(100).fill(LEEK), null]}, {}],
  ])('%s', (_, change, expected) => {
    expect(readRecord({...SOUP, ...change})).toMatchObject({record: expected});
  });

  test('unknown keys are left out', () => {
    expect(JSON.stringify(readRecord({...SOUP, video: 'x'}))).not.toContain('video');
  });
});

test.each<[unknown, string]>([
  [null, 'record is not an object'],
  ['soup', 'record is not an object'],
  [{title: 'Soup'}, 'id is missing'],
  [{...SOUP, id: {}}, 'id is not text'],
  [{...SOUP, title: ' '}, 'title is blank'],
  [{...SOUP, instructions: [{text: 'Simmer.'}]}, 'instructions is not text'],
  [{...SOUP, instructions: '1.\r\n'}, 'instructions has no step'],
  [{...SOUP, ingredients: 'leek'}, 'ingredients is not a list'],
  [{...SOUP, ingredients: [null]}, 'ingredients is empty'],
  [{...SOUP, ingredients: [LEEK, '2 leeks']}, 'ingredients.1 is not a name and a measure'],
  [{...SOUP, ingredients: [['leek', '2'], LEEK]}, 'ingredients.0 is not a name and a measure'],
  [{...SOUP, ingredients: [{name: 'leek', measure: {}}]}, 'ingredients.0.measure is not text'],
  [{...SOUP, ingredients: Array(101).fill(LEEK)}, 'ingredients has more than 100 entries'],
  [{...SOUP, instructions: 'a'.repeat(20_001)}, 'record has more than 20000 characters'],
  [{...SOUP, title: 'a'.repeat(20_001)}, 'record has more than 20000 characters'],
])('a malformed record is skipped with its reason (%#)', (raw, reason) => {
  expect(readRecord(raw)).toEqual({reason});
});

test('a reply gives one result for each record, and keeps the first readable one of an id', () => {
  expect([...readReply([{id: 's1'}, SOUP, {...SOUP, id: 2}, {...SOUP, id: '2'}])]).toMatchObject([
    {index: 0, reason: 'title is missing'},
    {index: 1, record: {sourceId: 's1'}},
    {index: 2, record: {sourceId: '2'}},
    {index: 3, reason: 'id is the same as in record 2'},
  ]);
});

test('whatever a field holds, the result is a reason or a record that survives JSON', () => {
  const field = fc.constantFrom(
    ...Object.keys(SOUP),
    'category',
    'area',
    'image',
    'tags',
    'servings',
  );
  fc.assert(
    fc.property(field, fc.jsonValue(), (key, value) => {
      const result = readRecord({...SOUP, [key]: value});
      expect(JSON.parse(JSON.stringify(result))).toEqual(result);
    }),
    {seed: 7, numRuns: 500},
  );
});
