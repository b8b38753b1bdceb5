import * as v from 'valibot';

import {INGREDIENT_KINDS} from '../../src/domain/ingredients/types';
import {BATCH_LIMITS, PAN_KINDS} from '../../src/domain/recipes/batch';
import {
  CATEGORIES,
  CUISINES,
  EFFORTS,
  EQUIPMENT,
  FOOD_GROUPS,
  MEAL_TYPES,
  VIBES,
} from '../../src/domain/recipes/tags';
import {MAX_SERVINGS} from '../../src/domain/recipes/servings';

const MAX_WHEEL_WORD = 12;

const words = v.pipe(v.string(), v.trim(), v.nonEmpty());

const text = (maxLength: number): v.GenericSchema<string> => v.pipe(words, v.maxLength(maxLength));

const inEachLanguage = <Schema extends v.GenericSchema>(
  schema: Schema,
): {en: Schema; fr: Schema; es: Schema} => ({en: schema, fr: schema, es: schema});

const positiveInteger = v.pipe(v.number(), v.integer(), v.minValue(1));

const wheelTitle = v.pipe(
  text(20),
  v.check(
    (title) => title.split(/[ -]/).every((word) => word.length <= MAX_WHEEL_WORD),
    `A word over ${MAX_WHEEL_WORD} characters does not fit a slice`,
  ),
);

export const recipeSchema = v.strictObject({
  title: v.strictObject(inEachLanguage(text(80))),
  short: v.strictObject(inEachLanguage(wheelTitle)),
  description: v.strictObject(inEachLanguage(text(100))),
  cuisine: v.picklist(CUISINES),
  category: v.picklist(CATEGORIES),
  alsoFor: v.optional(v.array(v.picklist(MEAL_TYPES)), []),
  picture: v.optional(v.unknown()),
  vibes: v.pipe(
    v.array(v.picklist(VIBES)),
    v.minLength(1),
    v.maxLength(3),
    v.check((vibes) => new Set(vibes).size === vibes.length, 'A vibe is listed twice'),
  ),
  effort: v.picklist(EFFORTS),
  servings: v.pipe(positiveInteger, v.maxValue(MAX_SERVINGS)),
  minutes: v.strictObject({active: positiveInteger, total: positiveInteger}),
  needs: v.array(v.picklist(EQUIPMENT)),
  ahead: v.optional(v.strictObject(inEachLanguage(text(60)))),
  smallest: v.optional(
    v.strictObject({
      servings: v.pipe(positiveInteger, v.minValue(2)),
      because: v.picklist(BATCH_LIMITS),
    }),
  ),
  pan: v.optional(
    v.strictObject({
      kind: v.picklist(PAN_KINDS),
      cm: v.union([
        v.strictTuple([positiveInteger]),
        v.strictTuple([positiveInteger, positiveInteger]),
      ]),
    }),
  ),
  ingredients: v.pipe(
    v.array(
      v.strictObject({
        item: v.string(),
        amount: v.pipe(v.union([v.string(), v.number()]), v.transform(String)),
        prep: v.optional(v.string()),
        whole: v.optional(v.literal(true)),
      }),
    ),
    v.minLength(1),
  ),
  steps: v.pipe(
    v.array(
      v.strictObject({
        uses: v.optional(
          v.array(
            v.pipe(v.string(), v.regex(/^\S+( [1-9]\d*\/[1-9]\d*)?$/, 'Not "id" or "id 1/2"')),
          ),
          [],
        ),
        timers: v.optional(v.array(v.strictObject(inEachLanguage(text(30)))), []),
        ...inEachLanguage(text(300)),
      }),
    ),
    v.minLength(3),
  ),
});
export type RecipeFile = v.InferOutput<typeof recipeSchema>;

const genderedNoun = v.pipe(
  v.string(),
  v.regex(/^[^/]+(\/[^/]+)? \([mf]p?\)$/, 'Not "singular/plural (m)", "noun (f)" or "nouns (mp)"'),
);

export const lexiconSchema = v.record(
  v.string(),
  v.strictObject({
    kind: v.picklist(INGREDIENT_KINDS),
    contains: v.array(v.picklist(FOOD_GROUPS)),
    from: v.optional(v.array(v.string())),
    en: words,
    fr: genderedNoun,
    es: genderedNoun,
    elide: v.optional(v.boolean()),
    cup: v.optional(positiveInteger),
    liquid: v.optional(v.literal(true)),
    scooped: v.optional(v.literal(true)),
    whole: v.optional(v.literal(true)),
    aka: v.optional(v.array(words)),
  }),
);
export type IngredientFile = v.InferOutput<typeof lexiconSchema>[string];

export const preparationsSchema = v.record(
  v.string(),
  v.strictObject({...inEachLanguage(words), state: v.optional(v.literal(true))}),
);
export type Preparation = v.InferOutput<typeof preparationsSchema>[string];
