import * as v from 'valibot';
import {splitLine} from '../amounts/lineParts';
import {splitSteps} from '../steps/splitSteps';
import {MAX_BASE_SERVINGS, MAX_RECORD_CHARACTERS, MAX_RECORD_INGREDIENTS} from './limits';
import {plainText, wellFormed} from './plainText';
import {statedServings} from './statedServings';

/** One item of the backend's reply, of which nothing is known yet. */
export type RawRecipe = unknown;

/** A record that has been checked and tidied, but not yet interpreted. It is plain JSON. */
export interface OnlineRecord {
  sourceId: string;
  title: string;
  category: string | null;
  area: string | null;
  image: string | null;
  tags: string[];
  servings: number | null;
  instructions: string;
  ingredients: {name: string; measure: string}[];
}

export type RecordResult = {record: OnlineRecord} | {reason: string};

const oneLine = (text: string): string => text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
const plainLine = (text: string): string => oneLine(plainText(text));

const NOT_TEXT = 'is not text';
const Text = v.pipe(
  v.union([v.string(), v.pipe(v.number(), v.finite())], NOT_TEXT),
  v.transform(String),
);
const Line = v.pipe(Text, v.transform(plainLine));
/** An id or an address is not prose, so its "&" and "<" stay. */
const verbatim = (text: string): string => oneLine(wellFormed(text));

const Instructions = v.pipe(
  v.union([v.string(), v.array(v.string())], NOT_TEXT),
  v.transform((steps) => plainText([steps].flat().join('\n')).trim()),
);

// A recipe can be cooked without the fields below, so an unusable value counts as none.
const OptionalLine = v.fallback(v.pipe(v.string(), v.transform(plainLine)), '');

const Tags = v.fallback(
  v.pipe(
    v.union([v.string(), v.array(OptionalLine)]),
    v.transform((tags) =>
      typeof tags === 'string' ? plainText(tags).split(',').map(oneLine) : tags,
    ),
    v.filterItems((tag) => tag !== ''),
  ),
  () => [],
);

const Servings = v.fallback(
  v.nullable(
    v.pipe(
      Line,
      v.transform((text) => statedServings(text) ?? Number(text)),
      v.integer(),
      v.minValue(1),
      v.maxValue(MAX_BASE_SERVINGS),
    ),
  ),
  null,
);

const NOT_AN_INGREDIENT = 'is not a name and a measure';
const Ingredient = v.pipe(
  v.unknown(),
  v.check((slot) => !Array.isArray(slot), NOT_AN_INGREDIENT),
  // Sources with a fixed number of slots leave the unused ones null or blank.
  v.transform((slot): unknown => (typeof slot === 'string' ? slot.trim() : slot) || {}),
  v.object({name: v.nullish(Line, ''), measure: v.nullish(Line, '')}, NOT_AN_INGREDIENT),
  v.transform((parts) => (parts.measure === '' && splitLine(parts.name)) || parts),
);

const RawRecord = v.object(
  {
    id: v.pipe(Text, v.transform(verbatim), v.nonEmpty('is blank')),
    title: v.pipe(Line, v.nonEmpty('is blank')),
    category: OptionalLine,
    area: OptionalLine,
    image: v.fallback(v.pipe(v.string(), v.transform(verbatim)), ''),
    tags: Tags,
    servings: Servings,
    instructions: Instructions,
    ingredients: v.pipe(
      v.array(Ingredient, 'is not a list'),
      v.filterItems(({name}) => name !== ''),
      v.nonEmpty('is empty'),
      v.maxLength(MAX_RECORD_INGREDIENTS, `has more than ${MAX_RECORD_INGREDIENTS} entries`),
    ),
  },
  (issue) => (issue.expected === 'Object' ? 'is not an object' : 'is missing'),
);

const countCharacters = (value: unknown): number => {
  if (typeof value === 'string') return value.length;
  const parts: unknown[] = typeof value === 'object' && value ? Object.values(value) : [];
  return parts.reduce<number>((count, part) => count + countCharacters(part), 0);
};

export const readRecord = (raw: RawRecipe): RecordResult => {
  const parsed = v.safeParse(RawRecord, raw, {abortEarly: true});
  if (!parsed.success) {
    const [issue] = parsed.issues;
    return {reason: `${v.getDotPath(issue) ?? 'record'} ${issue.message}`};
  }
  if (countCharacters(parsed.output) > MAX_RECORD_CHARACTERS) {
    return {reason: `record has more than ${MAX_RECORD_CHARACTERS} characters`};
  }
  const {id, category, area, image, ...rest} = parsed.output;
  if (splitSteps(rest.instructions, 'en').length === 0) return {reason: 'instructions has no step'};
  return {
    record: {
      ...rest,
      sourceId: id,
      category: category || null,
      area: area || null,
      image: image || null,
    },
  };
};
