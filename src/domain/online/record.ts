import * as v from 'valibot';
import {splitSteps} from '../steps/splitSteps';
import {MAX_BASE_SERVINGS, MAX_RECORD_CHARACTERS, MAX_RECORD_INGREDIENTS} from './limits';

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

const oneLine = (text: string | number): string =>
  String(text)
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

const NOT_TEXT = 'is not text';
const Line = v.pipe(
  v.union([v.string(), v.pipe(v.number(), v.finite())], NOT_TEXT),
  v.transform(oneLine),
);
const RequiredLine = v.pipe(Line, v.nonEmpty('is blank'));

// A recipe can be cooked without the fields below, so an unusable value counts as none.
const OptionalLine = v.fallback(v.pipe(v.string(), v.transform<string, string>(oneLine)), '');

const Tags = v.fallback(
  v.pipe(
    v.union([v.string(), v.array(OptionalLine)]),
    v.transform((tags) => (typeof tags === 'string' ? tags.split(',').map(oneLine) : tags)),
    v.filterItems((tag) => tag !== ''),
  ),
  () => [],
);

const Servings = v.fallback(
  v.nullable(
    v.pipe(Line, v.transform(Number), v.integer(), v.minValue(1), v.maxValue(MAX_BASE_SERVINGS)),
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
);

const RawRecord = v.object(
  {
    id: RequiredLine,
    title: RequiredLine,
    category: OptionalLine,
    area: OptionalLine,
    image: OptionalLine,
    tags: Tags,
    servings: Servings,
    instructions: v.pipe(v.string(NOT_TEXT), v.trim()),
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
