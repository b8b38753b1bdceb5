import * as v from 'valibot';

import {UNIT_SYSTEMS} from '../domain/amounts/types';
import type {Cook} from '../domain/cooking/cook';
import {type Favorite, type MealLog, type Note, RATINGS} from '../domain/history/types';
import {LANGUAGES, mapLanguages} from '../domain/language';
import type {OnlineRecord} from '../domain/online/record';
import {MAX_SERVINGS, MIN_SERVINGS} from '../domain/recipes/servings';
import {DIETS, EFFORTS, EQUIPMENT, FOOD_GROUPS, MEAL_TYPES, VIBES} from '../domain/recipes/tags';
import type {RecipeSummary} from '../domain/recipes/types';
import {type Settings, SPEECH_RATE, THEMES} from '../domain/settings/settings';
import {NUDGE_KINDS} from '../domain/timers/nudges';
import type {Timer} from '../domain/timers/timer';

// What each stored value must look like.

export type Schema<Value> = v.GenericSchema<unknown, Value>;

export const fromJson = <Value>(schema: Schema<Value>): Schema<Value> =>
  v.pipe(v.string(), v.parseJson(), schema);

const Text = v.string();
const Texts = v.array(Text);
const OptionalText = v.nullable(Text);
const Amount = v.pipe(v.number(), v.finite(), v.minValue(0));
const Position = v.pipe(Amount, v.integer());
/** Epoch milliseconds, no later than a `Date` can hold. */
const Moment = v.pipe(Amount, v.maxValue(8.64e15));
const Servings = v.pipe(Position, v.minValue(MIN_SERVINGS), v.maxValue(MAX_SERVINGS));

export const SETTING_SCHEMAS: {[Key in keyof Settings]: Schema<Settings[Key]>} = {
  language: v.picklist(LANGUAGES),
  units: v.picklist(UNIT_SYSTEMS),
  speechRate: v.pipe(v.number(), v.minValue(SPEECH_RATE.min), v.maxValue(SPEECH_RATE.max)),
  autoRead: v.boolean(),
  bigView: v.boolean(),
  theme: v.picklist(THEMES),
  people: v.nullable(Servings),
  diet: v.nullable(v.picklist(DIETS)),
  leftOutGroups: v.array(v.picklist(FOOD_GROUPS)),
  leftOutIngredients: Texts,
  missingEquipment: v.array(v.picklist(EQUIPMENT)),
  hiddenRecipeIds: Texts,
};

export const FavoriteSchema: Schema<Favorite> = v.object({recipeId: Text, createdAt: Moment});

export const NoteSchema: Schema<Note> = v.object({
  id: Text,
  recipeId: Text,
  text: Text,
  updatedAt: Moment,
});

const DISH = {
  id: Text,
  recipeId: Text,
  servings: Servings,
  mealType: v.picklist(MEAL_TYPES),
  vibe: v.picklist(VIBES),
  effort: v.picklist(EFFORTS),
};

export const MealSchema: Schema<MealLog> = v.object({
  ...DISH,
  cookedAt: Moment,
  rating: v.nullable(v.picklist(RATINGS)),
});

export const RecordSchema: Schema<OnlineRecord> = v.object({
  sourceId: Text,
  title: Text,
  category: OptionalText,
  area: OptionalText,
  image: OptionalText,
  tags: Texts,
  servings: v.nullable(v.pipe(Position, v.minValue(1))),
  instructions: v.pipe(Text, v.nonEmpty()),
  ingredients: v.array(v.object({name: Text, measure: Text})),
});

export const SummarySchema = v.object({
  id: Text,
  source: v.literal('online'),
  title: Text,
  shortTitle: Text,
  mealTypes: v.array(DISH.mealType),
  cuisine: OptionalText,
  vibes: v.array(DISH.vibe),
  effort: DISH.effort,
  diets: v.array(v.picklist(DIETS)),
  ingredientIds: Texts,
  allIngredientsKnown: v.boolean(),
  contains: v.array(v.picklist(FOOD_GROUPS)),
  needs: v.null(),
  imageUri: OptionalText,
  totalMinutes: v.null(),
}) satisfies Schema<RecipeSummary>;

export const CookSchema: Schema<Cook> = v.object({
  ...DISH,
  step: Position,
  ticked: v.array(Position),
  autoRead: v.boolean(),
  stage: v.picklist(['cooking', 'finished', 'discarded']),
  record: v.nullable(RecordSchema),
  updatedAt: Moment,
});

export const TimerSchema: Schema<Timer> = v.pipe(
  v.object({
    id: Text,
    label: v.object(mapLanguages(() => Text)),
    totalSec: Amount,
    remainingSec: Amount,
    state: v.picklist(['running', 'paused', 'done']),
    endsAt: v.nullable(Moment),
    ringing: v.boolean(),
    checkSec: Amount,
    nudges: v.array(v.object({kind: v.picklist(NUDGE_KINDS), leftSec: Amount})),
    stepRef: v.nullable(v.object({cookId: Text, step: Position, chip: Position})),
  }),
  v.check(({state, endsAt}) => (state === 'paused') === (endsAt === null)),
);
