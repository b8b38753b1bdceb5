import type {UnitSystem} from '../amounts/types';
import type {Language} from '../language';

import {applyEdits, wordEdit, type Edit} from './edits';
import {findHeatReadings, type HeatReading} from './heatReadings';
import {heatVocabulary} from './heatVocabulary';
import {inOtherScale, LOWEST_OVEN_CELSIUS, toCelsius, type Scale} from './scales';
import {tokenize, type TextRange} from './tokens';
import {isLikely} from './unnamedScale';

export const SCALES: Record<UnitSystem, Scale> = {us: 'F', metric: 'C'};

/** Authors round loosely ("200 °C (425 °F)"), but a fan oven's figure is only 20 °C off too. */
const TOLERANCE_CELSIUS = {sideBySide: 25, inOneList: 10, belowOven: 6};
const LONGEST_GAP = 40;
const LOOK_AHEAD = 3;

const celsiusOf = ({figures, scale}: HeatReading): number => toCelsius(figures[0].value, scale);

/** What lies between two readings: only a join, other settings of one list, or prose. */
const gapBetween = (gap: string, language: Language): 'join' | 'settings' | 'prose' => {
  if (gap.length > LONGEST_GAP) return 'prose';
  const {settings, dials, ovens, restatements: joins} = heatVocabulary(language);
  const rest = tokenize(gap).filter(({text}) => !joins.has(text));
  if (rest.length === 0) return 'join';

  const isList = rest.every(
    ({text, kind}) =>
      kind === 'digits' || [settings, dials, ovens].some((words) => words.has(text)),
  );
  return isList ? 'settings' : 'prose';
};

/** The later reading that gives the first of `readings` again in the other scale. */
const findTwin = (
  text: string,
  [reading, ...later]: HeatReading[],
  language: Language,
): HeatReading | undefined => {
  let previous = reading;
  for (const other of later) {
    if (!reading || !previous) break;
    const gap = gapBetween(text.slice(previous.end, other.start), language);
    if (gap === 'prose') break;
    const isBeside = previous === reading && gap === 'join';
    const place = isBeside ? 'sideBySide' : 'inOneList';
    const tolerance =
      TOLERANCE_CELSIUS[celsiusOf(reading) < LOWEST_OVEN_CELSIUS ? 'belowOven' : place];
    const isSameHeat = Math.abs(celsiusOf(other) - celsiusOf(reading)) <= tolerance;
    const isSameShape = other.figures.length === reading.figures.length;
    if (other.scale !== reading.scale && isSameHeat && isSameShape) return other;
    previous = other;
  }
  return undefined;
};

/** A twin with the brackets or the join that would be left stranded without it. */
const withPunctuation = (text: string, twin: HeatReading, language: Language): TextRange => {
  const {restatements: joins} = heatVocabulary(language);
  const from = Math.max(0, twin.start - LONGEST_GAP);
  const before = tokenize(text.slice(from, twin.start));
  let kept = before.length;
  const isJoin = (word = ''): boolean => joins.has(word) && !/[)\]]/.test(word);
  while (isJoin(before[kept - 1]?.text)) kept -= 1;
  const start = from + (before[kept - 1]?.end ?? 0);
  const bracket = before.slice(kept).find((token) => /[([]/.test(token.text));
  if (!bracket) return {start, end: twin.end};

  const after = text.slice(twin.end, twin.end + LONGEST_GAP);
  const closing = /^\.?\s*[)\]]/.exec(after);
  if (closing) return {start, end: twin.end + closing[0].length};
  // The bracket holds more, as in "(400°F, gas 6)", so it stays.
  return {start: from + bracket.end, end: twin.end + (/^[\s,/;-]*/.exec(after)?.[0].length ?? 0)};
};

const converted = (text: string, {figures, scale}: HeatReading, shown: Scale): string => {
  const [first, last] = figures;
  const join = last ? text.slice(first.end, last.start).replace(/^\s?[°º˚]/, '') : '';
  return `${figures.map(({value}) => inOtherScale(value, scale)).join(join)} °${shown}`;
};

/** "200C/180 fan" names the scale of both. */
const isListedWith = (
  text: string,
  [previous, reading]: [HeatReading | undefined, HeatReading],
  language: Language,
): boolean =>
  previous?.isGuess === false &&
  previous.scale === reading.scale &&
  gapBetween(text.slice(previous.end, reading.start), language) !== 'prose';

/**
 * The text with each temperature once, in the user's scale: the author's figure if there is one.
 * A figure with no scale stays, and its conversion follows if that or `recipeScale` leaves no doubt.
 */
export const showTemperatures = (
  text: string,
  language: Language,
  units: UnitSystem,
  recipeScale: Scale | null = null,
): string => {
  const shown = SCALES[units];
  const readings = findHeatReadings(text, language);
  const twins = new Set<HeatReading>();
  const edits: Edit[] = [];
  readings.forEach((reading, index) => {
    if (twins.has(reading)) return;
    const twin = findTwin(text, readings.slice(index, index + 1 + LOOK_AHEAD), language);
    const isFree = twin !== undefined && !twins.has(twin);
    if (isFree) {
      twins.add(twin);
      edits.push({...withPunctuation(text, twin, language), text: ''});
    }
    if (reading.scale === shown) return;
    if (
      reading.isGuess &&
      !isFree &&
      !isListedWith(text, [readings[index - 1], reading], language)
    ) {
      const {figures, scale, end} = reading;
      if (isLikely(figures[0].value, scale, language === 'en' ? recipeScale : 'C')) {
        edits.push({start: end, end, text: ` (${converted(text, reading, shown)})`});
      }
      return;
    }
    const figure = isFree ? text.slice(twin.start, twin.end) : converted(text, reading, shown);
    edits.push(wordEdit(text, reading, figure));
  });
  return applyEdits(text, edits);
};
