import {holdsAmount} from '../amounts/holdsAmount';
import type {UnitSystem} from '../amounts/types';
import {UNITS} from '../amounts/units';
import {type Pan, pansFor} from '../recipes/batch';
import type {Recipe, Step} from '../recipes/types';
import type {Scale} from '../steps/scales';
import {showLengths, wordPanSize} from '../steps/showLengths';
import {SCALES, showTemperatures} from '../steps/showTemperatures';
import type {Portioning} from './scaledLines';

export type StepNote =
  /** The food no longer fits one pan. */
  | {kind: 'severalPans'; count: number}
  /** The times are for the recipe's own servings in its own pan. */
  | {kind: 'goByCue'; servings: number; cm: Pan['cm']; units: UnitSystem}
  /** The text holds amounts, which are not scaled. */
  | {kind: 'writtenFor'; servings: number};

export interface ShownStep {
  text: string;
  notes: StepNote[];
}

/** The scale that goes with the recipe's units, if they are all of one system. Everyone has spoons. */
const scaleOf = ({ingredients}: Recipe): Scale | null => {
  const [system, other] = new Set(
    ingredients.flatMap(({unit}) =>
      unit && unit !== 'tsp' && unit !== 'tbsp' ? [UNITS[unit].system] : [],
    ),
  );
  return system && !other ? SCALES[system] : null;
};

const namesPan = ({text}: Step): boolean => text.includes('{pan}');

/** A tin is lined long before it goes in the oven, and it is the time there that changes. */
const longestInPan = ({steps}: Recipe): Step | undefined =>
  steps
    .slice(steps.findIndex(namesPan))
    .filter(({text, englishText = text}) => /\b(?:bake|roast|cover|simmer)\b/i.test(englishText))
    .sort((left, right) => (right.durationSec ?? 0) - (left.durationSec ?? 0))[0];

const panNotes = (recipe: Recipe, step: Step, {servings, units}: Portioning): StepNote[] => {
  const {pan, baseServings} = recipe;
  if (!pan || servings === baseServings) return [];
  const {count, cm} = pansFor(pan, servings / baseServings);
  const notes: StepNote[] = [];
  if (count > 1 && namesPan(step)) notes.push({kind: 'severalPans', count});
  const cooksAsWritten = cm === pan.cm && count * baseServings === servings;
  if (!cooksAsWritten && (namesPan(step) || step.order === longestInPan(recipe)?.order)) {
    notes.push({kind: 'goByCue', servings: baseServings, cm: pan.cm, units});
  }
  return notes;
};

export const stepNotes = (recipe: Recipe, step: Step, portioning: Portioning): StepNote[] => {
  const {source, language, baseServings} = recipe;
  if (source === 'catalog') return panNotes(recipe, step, portioning);
  const isUnscaled = portioning.servings !== baseServings && holdsAmount(step.text, language);
  return isUnscaled ? [{kind: 'writtenFor', servings: baseServings}] : [];
};

/** The one part of a step's text that follows the servings. Empty if the step names no pan. */
export const panSizeIn = (recipe: Recipe, step: Step, {servings, units}: Portioning): string => {
  const {pan, baseServings, language} = recipe;
  if (!pan || !namesPan(step)) return '';
  return wordPanSize(pansFor(pan, servings / baseServings).cm, language, units);
};

export const stepText = (
  recipe: Recipe,
  step: Step,
  units: UnitSystem,
  panSize: string,
): string => {
  const {source, language} = recipe;
  if (source === 'online') return showTemperatures(step.text, language, units, scaleOf(recipe));
  // The catalog's build sees to it that each temperature has its sign.
  const text = step.text.includes('°') ? showTemperatures(step.text, language, units) : step.text;
  return showLengths(text, language, units, panSize);
};

/** A step as cook mode and speech give it, for these servings and units. */
export const shownStep = (recipe: Recipe, step: Step, portioning: Portioning): ShownStep => ({
  text: stepText(recipe, step, portioning.units, panSizeIn(recipe, step, portioning)),
  notes: stepNotes(recipe, step, portioning),
});
