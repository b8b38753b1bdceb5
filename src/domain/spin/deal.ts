import type {Effort} from '../recipes/tags';
import type {RecipeSummary} from '../recipes/types';
import {type Filters, matching, MIN_CANDIDATES} from './picks';
import type {Preferences} from './preferences';
import {drawOrder, type Random} from './random';
import {arrangeSlices, MAX_SLICES} from './slices';

export interface Relaxation {
  filter: keyof Filters;
  /** Too few recipes matched, the user had seen them all, or the user asked. */
  reason: 'few' | 'seen' | 'asked';
  /** How many recipes matched before this filter was dropped. */
  matches: number;
}

/** Everything that stays fixed from Spin until the user is back on Home. */
export interface SpinSetup {
  picks: Filters;
  /** Those that pass everything that is never relaxed. */
  recipes: RecipeSummary[];
  preferences: Preferences;
  random: Random;
}

/** One wheel, with what the wheels before it have used up. */
export interface Deal {
  setup: SpinSetup;
  candidates: RecipeSummary[];
  slices: RecipeSummary[];
  relaxed: Relaxation[];
  rejectedIds: ReadonlySet<string>;
  shownIds: ReadonlySet<string>;
}

type History = Pick<Deal, 'setup' | 'relaxed' | 'rejectedIds' | 'shownIds'>;

const RELAX_ORDER = ['effort', 'vibe'] as const;

const matchesAfter = ({setup, rejectedIds}: History, dropped: Relaxation[]): RecipeSummary[] => {
  const filters: Filters = {...setup.picks};
  for (const {filter} of dropped) filters[filter] = null;
  return matching(setup.recipes, filters).filter(({id}) => !rejectedIds.has(id));
};

/** What stands in for each effort, the nearest first. */
const NEAREST_EFFORTS: Record<Effort, Effort[]> = {
  easy: ['easy', 'medium', 'project'],
  medium: ['medium', 'easy', 'project'],
  project: ['project', 'medium', 'easy'],
};

const isTooHard = ({picks}: SpinSetup, recipe: RecipeSummary): boolean =>
  picks.effort === 'easy' && recipe.effort === 'project';

const isRested = ({preferences}: SpinSetup, {id}: RecipeSummary): boolean =>
  !preferences.recentIds.has(id);

/** The others get a slice only to make up the number. */
const isWelcome = (setup: SpinSetup, recipe: RecipeSummary): boolean =>
  isRested(setup, recipe) && !isTooHard(setup, recipe);

const ifEnough = (all: RecipeSummary[], keep: (one: RecipeSummary) => boolean): RecipeSummary[] => {
  const kept = all.filter(keep);
  return kept.length >= MIN_CANDIDATES ? kept : all;
};

const poolOf = (history: History): RecipeSummary[] => {
  const {setup, relaxed} = history;
  const rested = ifEnough(matchesAfter(history, relaxed), (one) => isRested(setup, one));
  return ifEnough(rested, (one) => !isTooHard(setup, one));
};

const dropNextFilter = (
  history: History,
  reason: Relaxation['reason'],
  matches = matchesAfter(history, history.relaxed).length,
): History | null => {
  const {setup, relaxed} = history;
  const filter = RELAX_ORDER.filter((name) => setup.picks[name])[relaxed.length];
  return filter ? {...history, relaxed: [...relaxed, {filter, reason, matches}]} : null;
};

const relaxUntilEnough = (history: History, counts: (one: RecipeSummary) => boolean): History => {
  const {length} = matchesAfter(history, history.relaxed).filter(counts);
  const looser = length >= MIN_CANDIDATES ? null : dropNextFilter(history, 'few', length);
  return looser ? relaxUntilEnough(looser, counts) : history;
};

/** The widest set of matches closer than the pool that has fewer than `limit` recipes. */
const closerMatches = (history: History, limit: number): RecipeSummary[] =>
  history.relaxed
    .map((_, count) => matchesAfter(history, history.relaxed.slice(0, count)))
    .filter((matches) => matches.length < limit)
    .pop() ?? [];

/** Seats those of `keep` that are in the pool, then recipes not yet shown, the nearest effort first. */
const fillWheel = (history: History, keep: RecipeSummary[]): Deal => {
  const {setup, shownIds} = history;
  const {effort} = setup.picks;
  const ranks: ((recipe: RecipeSummary) => number | boolean)[] = [
    (recipe) => isTooHard(setup, recipe),
    (recipe) => !keep.includes(recipe),
    (recipe) => shownIds.has(recipe.id),
    (recipe) => (effort ? NEAREST_EFFORTS[effort].indexOf(recipe.effort) : 0),
  ];
  const drawn = drawOrder(poolOf(history), setup.random, setup.preferences.weightOf).sort((a, b) =>
    ranks.reduce((order, rank) => order || Number(rank(a)) - Number(rank(b)), 0),
  );
  const seats = drawn.some((recipe) => isTooHard(setup, recipe)) ? MIN_CANDIDATES : MAX_SLICES;
  const candidates = drawn.slice(0, seats);
  return {
    ...history,
    candidates,
    slices: arrangeSlices(candidates, setup.random),
    shownIds: new Set([...shownIds, ...candidates.map(({id}) => id)]),
  };
};

const relaxUntilUnseen = (history: History): History | null => {
  const unseen = poolOf(history).filter(({id}) => !history.shownIds.has(id));
  if (unseen.some((recipe) => isWelcome(history.setup, recipe))) return history;
  const looser = dropNextFilter(history, 'seen');
  if (looser) return relaxUntilUnseen(looser);
  return unseen.length > 0 ? history : null;
};

export const firstDeal = (setup: SpinSetup): Deal => {
  const history = relaxUntilEnough(
    {setup, relaxed: [], rejectedIds: new Set(), shownIds: new Set()},
    () => true,
  );
  return fillWheel(history, closerMatches(history, MAX_SLICES));
};

/** "Not this one". Null if the wheel would be left with too few recipes. */
export const dealWithout = (deal: Deal, recipeId: string): Deal | null => {
  const history = relaxUntilEnough(
    {...deal, rejectedIds: new Set([...deal.rejectedIds, recipeId])},
    (recipe) => isWelcome(deal.setup, recipe),
  );
  return poolOf(history).length >= MIN_CANDIDATES ? fillWheel(history, deal.candidates) : null;
};

/** "New wheel". Null once every recipe has been shown. */
export const dealAnew = (deal: Deal): Deal | null => {
  const history = relaxUntilUnseen(deal);
  return history && fillWheel(history, closerMatches(history, MIN_CANDIDATES));
};

/** "Loosen filters". Null if no filter is left to drop. */
export const dealLooser = (deal: Deal): Deal | null => {
  const history = dropNextFilter(deal, 'asked');
  return history && fillWheel(history, closerMatches(history, MAX_SLICES));
};

export const hasFewMatches = ({setup}: Deal): boolean =>
  matching(setup.recipes, setup.picks).length < MIN_CANDIDATES;
