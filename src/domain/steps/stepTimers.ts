import type {Recipe, Step} from '../recipes/types';
import {findDurations, type Duration} from './durations';

export type HalfwayAction = 'turn' | 'stir' | 'baste' | 'shake' | 'swap';

export interface StepTimer extends Pick<Duration, 'seconds' | 'fromSeconds'> {
  /** What the step says to do at the midpoint. */
  halfway: HalfwayAction | null;
}

const VERBS: [HalfwayAction, string][] = [
  ['turn', 'turn(?:ing)?|flip(?:ping)?|rotat(?:e|ing)'],
  ['stir', 'stir(?:ring)?|toss(?:ing)?'],
  ['baste', 'bast(?:e|ing)'],
  ['shake', 'shak(?:e|ing)'],
  ['swap', 'swap(?:ping)?|switch(?:ing)?'],
];
const HALFWAY = 'half[ -]?way(?! (?:up|down|between|into|to)\\b)';
// Neither "once or twice" nor "once it boils".
const ONCE = 'once(?=\\s*(?:[,;.)]|$|(?:until|during|for|to|and|so)\\b))';
const A_SIDE = /^\.? (?:more |longer )?(?:a|per|(?:on |for )?(?:each|either)) side\b/i;
const EACH_SIDE_FOR = /\b(?:each|either) side,? for (?:about |around )?$/i;
/** A stop after "mins" or "approx" is followed by no capital. */
const SENTENCE_END = /[.!?]\s+(?=[A-Z])/;

const actionIn = (clause: string): HalfwayAction | null =>
  VERBS.find(([, verb]) =>
    new RegExp(
      `\\b(?:${verb})(?! off| down| up| out| in\\b)(?: [a-z]+){0,4} (?:${HALFWAY}|${ONCE})|${HALFWAY} through[a-z ]{0,20},? (?:${verb})\\b`,
      'i',
    ).test(clause),
  )?.[0] ?? null;

/** For each time in the text, the words of its sentence that lead up to it and that follow it. */
const clausesOf = (text: string): {before: string; after: string}[] =>
  findDurations(text, 'en').map(({start, end}, index, all) => {
    const leading = text.slice(all[index - 1]?.end ?? 0, start).split(SENTENCE_END);
    const [after = ''] = text.slice(end, all[index + 1]?.start).split(SENTENCE_END);
    // Words between two times of one sentence belong to the first.
    return {before: index === 0 || leading.length > 1 ? (leading.pop() ?? '') : '', after};
  });

/** One timer for each length of time in the step, in order. */
export const stepTimers = ({language}: Pick<Recipe, 'language'>, step: Step): StepTimer[] => {
  const durations = findDurations(step.text, language);
  const clauses = durations.length > 0 ? clausesOf(step.englishText ?? step.text) : [];
  return durations.map(({seconds, fromSeconds}, index) => {
    const {before = '', after = ''} = clauses[index] ?? {};
    return A_SIDE.test(after) || EACH_SIDE_FOR.test(before)
      ? {seconds: 2 * seconds, fromSeconds: fromSeconds && 2 * fromSeconds, halfway: 'turn'}
      : {seconds, fromSeconds, halfway: actionIn(after) ?? actionIn(before)};
  });
};
