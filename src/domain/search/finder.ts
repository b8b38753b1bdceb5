import MiniSearch, {type Query, type SearchResult} from 'minisearch';

import {askedWords, numberForms, swappedLetters} from './spellings';
import {plainWords} from './words';

const FIELDS = ['name', 'origin', 'details'] as const;
type Field = (typeof FIELDS)[number];

const WEIGHTS: Record<Field, number> = {name: 5, origin: 3, details: 1};

/** What an item can be found by, from the most telling to the least. */
type Description = Record<Field, string[]>;

/** The items that match every word of the query, the best first. */
export type Finder<T> = (query: string) => T[];

const SHORTEST_START = 3;
const SHORTEST_SLIP = 4;
const MOST_WORDS = 8;
const LONGEST_WORD = 40;

/** A slip is tried only where the word as typed finds nothing, so beef never finds beets. */
const readingsOf = (word: string): Query[] => {
  const startOf = (...fields: Field[]): Query => ({queries: [word], prefix: true, fields});
  if (word.length < SHORTEST_START) return [startOf('name')];

  const forms = numberForms(word);
  const asTyped: Query = {queries: [...forms, startOf(...FIELDS)]};
  const slips: Query = {queries: [{queries: forms, fuzzy: 1}, ...swappedLetters(word)]};
  return word.length < SHORTEST_SLIP ? [asTyped] : [asTyped, slips];
};

interface Label {
  field: Field;
  text: string;
  /** The places of the items that carry it. */
  items: number[];
}

/** Thousands of recipes share a few hundred ingredients, so each text is indexed only once. */
const labelsOf = (descriptions: Description[]): Label[] =>
  FIELDS.flatMap((field) => {
    const labels = new Map<string, Label>();
    descriptions.forEach((description, item) => {
      for (const text of description[field]) {
        const label = labels.get(text);
        if (label) label.items.push(item);
        else labels.set(text, {field, text, items: [item]});
      }
    });
    return [...labels.values()];
  });

/** A whole word beats the start of one, and a short text a long one. */
const scoreOf = ({field, text}: Label, isWhole: boolean): number =>
  WEIGHTS[field] * (isWhole ? 100 : 1) * (1 + 1 / text.length);

export const createFinder = <T>(items: T[], describe: (item: T) => Description): Finder<T> => {
  const labels = labelsOf(items.map(describe));
  const index = new MiniSearch({
    fields: [...FIELDS],
    tokenize: (text) => [...new Set(plainWords(text))],
    processTerm: (term) => term,
    searchOptions: {tokenize: (word) => [word]},
  });
  index.addAll(labels.map(({field, text}, id) => ({id, [field]: text})));

  const scoresFor = (word: string): Map<number, number> => {
    const scores = new Map<number, number>();
    const forms = numberForms(word);
    const isWhole = ({terms}: SearchResult): boolean => terms.some((term) => forms.includes(term));
    const hits = readingsOf(word).reduce<SearchResult[]>(
      (found, reading) => (found.length > 0 ? found : index.search(reading)),
      [],
    );
    const isFinished = hits.some(isWhole);
    for (const hit of hits) {
      const label = labels[hit.id as number] as Label;
      // A finished word finds no longer ingredient: peas are not peanuts.
      if (isFinished && !isWhole(hit) && label.field === 'details') continue;
      const score = scoreOf(label, isWhole(hit));
      for (const item of label.items) scores.set(item, Math.max(score, scores.get(item) ?? 0));
    }
    return scores;
  };

  return (query) => {
    const [first = new Map<number, number>(), ...others] = askedWords(query)
      .slice(0, MOST_WORDS)
      .map((word) => scoresFor(word.slice(0, LONGEST_WORD)));
    return [...first]
      .filter(([id]) => others.every((scores) => scores.has(id)))
      .map(([id, score]) => ({
        id,
        score: others.reduce((sum, all) => sum + (all.get(id) ?? 0), score),
      }))
      .sort((a, b) => b.score - a.score || a.id - b.id)
      .map(({id}) => items[id] as T);
  };
};
