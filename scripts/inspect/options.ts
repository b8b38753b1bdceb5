import {parseArgs} from 'node:util';
import {UNIT_SYSTEMS, type UnitSystem} from '../../src/domain/amounts/types';
import {LANGUAGES, type Language} from '../../src/domain/language';
import {MEAL_TYPES, type MealType} from '../../src/domain/recipes/tags';

export interface InspectOptions {
  /** Null for the bundled catalog. */
  file: string | null;
  meal: MealType;
  language: Language;
  units: UnitSystem;
  /** Null for each recipe's own. */
  servings: number | null;
}

const USAGE =
  'Usage: inspect FILE|--catalog [--meal MEAL] [--lang LANG] [--units us|metric] [--servings N]';

const oneOf = <Choice extends string>(
  option: string,
  value: string,
  choices: readonly Choice[],
): Choice => {
  const choice = choices.find((known) => known === value.toLowerCase());
  if (!choice) throw new Error(`--${option} is "${value}", not one of ${choices.join(', ')}.`);
  return choice;
};

const servingsOf = (value: string | undefined): number | null => {
  if (value === undefined) return null;
  if (!/^[1-9]\d{0,2}$/.test(value)) {
    throw new Error(`--servings is "${value}", not a whole number from 1 to 999.`);
  }
  return Number(value);
};

export const readOptions = (args: string[]): InspectOptions => {
  const {values, positionals} = parseArgs({
    args,
    allowPositionals: true,
    options: {
      catalog: {type: 'boolean', default: false},
      meal: {type: 'string', default: 'dinner'},
      lang: {type: 'string', default: 'en'},
      units: {type: 'string', default: 'us'},
      servings: {type: 'string'},
    },
  });
  if (positionals.length !== (values.catalog ? 0 : 1)) throw new Error(USAGE);
  return {
    file: positionals[0] ?? null,
    meal: oneOf('meal', values.meal, MEAL_TYPES),
    language: oneOf('lang', values.lang, LANGUAGES),
    units: oneOf('units', values.units, UNIT_SYSTEMS),
    servings: servingsOf(values.servings),
  };
};
