import type {Translated} from '../../language';

/** Each list is separated by spaces. Case and accents do not matter. */
export interface CommonWords {
  and: string;
  or: string;
  /** Joins the ends of a range, as a dash does. */
  to: string;
  between: string;
  /** May come before the second end of a range: "entre los 10 y *los* 15". */
  determiners: string;
  /** Comes before a setting of an oven or a food processor. */
  dials: string;
  /** Shows that the number before it measures something other than time or heat. */
  measures: string;
}

const MEASURE_SYMBOLS = '% g gr kg ml cl dl l cc cm mm w watts oz lb lbs';

export const COMMON_WORDS: Translated<CommonWords> = {
  en: {
    and: 'and &',
    or: 'or',
    to: 'to',
    between: 'between',
    determiners: 'about',
    dials: 'gas mark speed level step',
    measures: `${MEASURE_SYMBOLS} grams cup cups tsp tbsp teaspoon teaspoons tablespoon tablespoons
      inch inches times pieces`,
  },
  fr: {
    and: 'et',
    or: 'ou voire',
    to: 'à',
    between: 'entre',
    determiners: 'environ',
    dials: 'th therm thermostat t vitesse vit position puissance étape n no',
    measures: `${MEASURE_SYMBOLS} grammes litre litres verre verres cuillère cuillères tasse tasses
      fois personnes`,
  },
  es: {
    and: 'y',
    or: 'o u',
    to: 'a hasta',
    between: 'entre',
    determiners: 'los las unos unas',
    dials: 'vel velocidad v potencia nivel posición paso n no',
    measures: `${MEASURE_SYMBOLS} grs gramos kilo litro litros vaso vasos taza tazas cucharada
      cucharadas cucharadita cucharaditas cebolla limón veces personas`,
  },
};
