import type {Language, Translated} from '../language';
import type {Unit} from './types';

const LENGTH_UNITS = ['mm', 'cm', 'inch'] as const;
type NamedUnit = Unit | (typeof LENGTH_UNITS)[number];

interface UnitName {
  /** The singular and the plural in full, as they are spoken. */
  full: [one: string, other: string];
  /** Shown in an ingredient line. Without it the full name is. */
  short?: string;
  /** Other spellings, in lower case and without a final period. */
  aliases: string[];
  feminine?: true;
}

const named = (one: string, other: string, short?: string, aliases = ''): UnitName => ({
  full: [one, other],
  short,
  aliases: aliases === '' ? [] : aliases.split('|'),
});
const regular = (one: string, short?: string, aliases?: string): UnitName =>
  named(one, `${one}s`, short, aliases);
const feminine = (name: UnitName): UnitName => ({...name, feminine: true});

/** The one table of unit words, for reading, showing and speaking. */
export const UNIT_NAMES: Translated<Record<NamedUnit, UnitName>> = {
  en: {
    tsp: regular(
      'teaspoon',
      'tsp',
      'tsps|tspn|teasp|teaspoonful|teaspoonfuls|tea spoon|tea spoons',
    ),
    tbsp: regular(
      'tablespoon',
      'tbsp',
      'tbsps|tbspn|tbs|tbl|tbls|tblsp|tblsps|tblspn|tb|tablespoonful|tablespoonfuls|table spoon|table spoons',
    ),
    floz: regular(
      'fluid ounce',
      'fl oz',
      'floz|fl. oz|fl.oz|fl-oz|fluid oz|fl ounce|fl ounces|fl. ounces',
    ),
    cup: regular('cup', undefined, 'cupful|cupfuls'),
    pint: regular('pint', undefined, 'pt|pts'),
    quart: regular('quart', undefined, 'qt|qts'),
    gallon: regular('gallon', undefined, 'gal|gals'),
    ml: regular('milliliter', 'ml', 'mls|millilitre|millilitres|cc'),
    cl: regular('centiliter', 'cl', 'centilitre|centilitres'),
    dl: regular('deciliter', 'dl', 'decilitre|decilitres'),
    l: regular('liter', 'l', 'litre|litres|lt|ltr|ltrs'),
    oz: regular('ounce', 'oz', 'ozs'),
    lb: regular('pound', 'lb', 'lbs'),
    g: regular('gram', 'g', 'gr|grs|gm|gms|grm|gramme|grammes'),
    kg: regular('kilogram', 'kg', 'kgs|kilo|kilos|kilogramme|kilogrammes'),
    mm: regular('millimeter', 'mm', 'millimetre|millimetres'),
    cm: regular('centimeter', 'cm', 'cms|centimetre|centimetres'),
    inch: named('inch', 'inches'),
  },
  fr: {
    tsp: feminine(
      named(
        'cuillère à café',
        'cuillères à café',
        'c. à c.',
        'c. à café|c à c|c.à.c|càc|cc|c. à thé|cuil. à café|cuillerée à café|cuillerées à café',
      ),
    ),
    tbsp: feminine(
      named(
        'cuillère à soupe',
        'cuillères à soupe',
        'c. à s.',
        'c. à soupe|c à s|c.à.s|càs|cs|cuil. à soupe|cuillerée à soupe|cuillerées à soupe',
      ),
    ),
    floz: feminine(named('once liquide', 'onces liquides', 'oz liq.', 'fl oz')),
    cup: feminine(regular('tasse')),
    pint: feminine(regular('chopine')),
    quart: feminine(regular('pinte')),
    gallon: regular('gallon'),
    ml: regular('millilitre', 'ml'),
    cl: regular('centilitre', 'cl'),
    dl: regular('décilitre', 'dl'),
    l: regular('litre', 'l'),
    oz: feminine(regular('once', 'oz')),
    lb: feminine(regular('livre', 'lb')),
    g: regular('gramme', 'g', 'gr'),
    kg: regular('kilo', 'kg', 'kilogramme|kilogrammes'),
    mm: regular('millimètre', 'mm'),
    cm: regular('centimètre', 'cm'),
    inch: regular('pouce', 'po'),
  },
  es: {
    tsp: feminine(regular('cucharadita', 'cdta.', 'cdtas|cdita|cditas')),
    tbsp: feminine(regular('cucharada', 'cda.', 'cdas')),
    floz: feminine(named('onza líquida', 'onzas líquidas', 'oz líq.', 'fl oz')),
    cup: feminine(regular('taza')),
    pint: feminine(regular('pinta')),
    quart: named('cuarto de galón', 'cuartos de galón'),
    gallon: named('galón', 'galones'),
    ml: regular('mililitro', 'ml', 'cc'),
    cl: regular('centilitro', 'cl'),
    dl: regular('decilitro', 'dl'),
    l: regular('litro', 'l', 'lt'),
    oz: feminine(regular('onza', 'oz')),
    lb: feminine(regular('libra', 'lb')),
    g: regular('gramo', 'g', 'gr|grs'),
    kg: regular('kilo', 'kg', 'kilogramo|kilogramos'),
    mm: regular('milímetro', 'mm'),
    cm: regular('centímetro', 'cm'),
    inch: feminine(regular('pulgada', 'pulg.')),
  },
};

export const isLength = (unit: NamedUnit): unit is Exclude<NamedUnit, Unit> =>
  (LENGTH_UNITS as readonly string[]).includes(unit);

const spellingsByLanguage: Partial<Translated<Map<string, NamedUnit>>> = {};

/** Every way to write a unit in a language, in lower case and without a final period. */
export const unitSpellings = (language: Language): Map<string, NamedUnit> =>
  (spellingsByLanguage[language] ??= new Map(
    Object.entries(UNIT_NAMES[language]).flatMap(([unit, {full, short, aliases}]) =>
      [...full, ...(short ? [short.replace(/\.$/, '')] : []), ...aliases].map(
        (spelling): [string, NamedUnit] => [spelling, unit as NamedUnit],
      ),
    ),
  ));

export const unitSpelled = (spelling: string, language: Language): NamedUnit | undefined =>
  unitSpellings(language).get(spelling.toLowerCase().replace(/\s/g, ' ').replace(/\.$/, ''));
