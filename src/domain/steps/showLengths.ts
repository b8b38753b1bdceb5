import {GLYPHS} from '../amounts/patterns';
import type {UnitSystem} from '../amounts/types';
import {UNIT_NAMES} from '../amounts/unitNames';
import type {Language} from '../language';
import type {Pan} from '../recipes/batch';

const CM_PER_INCH = 2.54;

/** The catalog gives every length twice: "2 cm (¾-inch)", "20 × 30 cm (8 × 12 po)". */
const BOTH_LENGTHS = new RegExp(
  `((?:[\\d.,]+\\s?(?:[×x–-]|to|by|à|a|sur|por)\\s?){0,2}\\d[\\d.,]*\\s[cm]m)\\s\\(([\\d${GLYPHS}][^()]{0,20}?(?:inch|inches|po|pouces?|pulgadas?))\\)`,
  'g',
);

/** "a 20 cm pan" becomes "an 8-inch pan". */
const withArticles = (text: string): string =>
  text.replace(/\b([Aa])n?(?=\s([\d¼-¾⅓⅔⅛]+))/g, (_, a: string, number: string) =>
    /^(?:8\d?|11|18|⅛)(?!\d)/.test(number) ? `${a}n` : a,
  );

/** As it stands in a step: "12-inch" before an English noun, "30 cm" after a French "de". */
export const wordPanSize = (cm: Pan['cm'], language: Language, units: UnitSystem): string => {
  if (units === 'metric') return `${cm.join(' × ')} cm`;
  const inches = cm.map((side) => Math.round(side / CM_PER_INCH)).join(' × ');
  const {full, short} = UNIT_NAMES[language].inch;
  if (language === 'en') return `${inches}-${full[0]}`;
  return `${inches} ${language === 'fr' ? short : full[1]}`;
};

/** A catalog step with its lengths in one system, and `panSize` in place of `{pan}`. */
export const showLengths = (
  text: string,
  language: Language,
  units: UnitSystem,
  panSize: string,
): string => {
  const shown = text
    .replace(BOTH_LENGTHS, units === 'metric' ? '$1' : '$2')
    .replace(/\{pan\}/g, panSize);
  return language === 'en' ? withArticles(shown) : shown;
};
