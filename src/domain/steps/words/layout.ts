import type {Translated} from '../../language';

/** Each list is separated by spaces. Case and accents do not matter. */
export interface LayoutWords {
  /** Comes before a step's number. */
  labels: string;
  /** A stop after one of these never ends a sentence. */
  abbreviations: string;
  /** A stop after one of these ends a sentence only before a capital letter. */
  lastAbbreviations: string;
  /** A line that ends in one of these goes on in the next. */
  unfinished: string;
  /** Inside a short line, these show it to be an instruction and not a heading. */
  prepositions: string;
  /** In a line of a few words, these make it a heading. */
  headings: string;
}

const UNITS = 'g gr kg ml cl dl l cm mm min mins mn sec secs h hr hrs etc c f';

export const LAYOUT_WORDS: Translated<LayoutWords> = {
  en: {
    labels: 'step',
    abbreviations: `approx appx aprox tbsp tbsps tb tbs tbl tbls tblsp tsp tsps oz fl lb lbs qt pt
      pkg vs dr mr mrs st eg ie`,
    lastAbbreviations: `${UNITS} in no deg temp med lg sm ca`,
    unfinished: 'a an the and or of to for with into until about at then your',
    prepositions: 'with into in to over on for at until',
    headings: `alternative assembly directions instructions method note notes option preparation tip
      tips variant variation variations version`,
  },
  fr: {
    labels: 'étape',
    abbreviations: 'approx th therm cuil cuill càs càc ex cf st',
    lastAbbreviations: `${UNITS} env s vit max`,
    unfinished: 'le la les un une du des de et ou à au aux avec dans sur pendant puis',
    prepositions: 'avec dans sur pendant',
    headings: 'astuce conseil dressage montage variante version',
  },
  es: {
    labels: 'paso',
    abbreviations: 'vel cda cdas cdta cdtas cdita ej sr sra',
    lastAbbreviations: `${UNITS} aprox grs seg temp`,
    unfinished: 'el la los las un una unos unas de del y o a al con en durante hasta por',
    prepositions: 'con en durante hasta sobre',
    headings: 'consejo elaboración montaje truco variante versión',
  },
};
