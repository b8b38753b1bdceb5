import {createLookUp} from './lookUp';
import type {Lexicon, LexiconEntry} from './types';

const entry = (one: string, aliases?: string[]): LexiconEntry => {
  const forms = {one, other: one};
  return {kind: 'plant', name: {en: forms, fr: forms, es: forms}, elides: false, aliases};
};

const LEXICON: Lexicon = {
  butter: entry('unsalted butter', ['butter']),
  cream: entry('sour cream', ['crème fraîche']),
  chili: entry('red chili'),
  chocolate: entry('dairy-free chocolate'),
  egg: entry('egg'),
  ginger: entry('fresh ginger'),
  stock: entry('chicken stock'),
  tomato: entry('tomato'),
};
const lookUp = createLookUp(LEXICON);

test.each([
  ['  TOMATOES ', 'tomato'],
  ['Creme Fraiche', 'cream'],
  ['red chillies', 'chili'],
  ['finely chopped fresh ginger', 'ginger'],
  ['large free-range eggs, beaten', 'egg'],
  ['melted butter', 'butter'],
])('"%s" is %s', (name, id) => {
  expect(lookUp(name)).toBe(LEXICON[id]);
});

test.each([
  'peanut butter',
  'vegan butter',
  'chocolate',
  'stock',
  'chicken-free stock',
  'tomato and bacon',
  'egg (with ham)',
  'fresh',
  'constructor',
  '',
])('"%s" is not taken for something else', (name) => {
  expect(lookUp(name)).toBeUndefined();
});
