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
export interface Table {
  picks: Filters;
  /** Those that pass everything that is never relaxed. */
  recipes: RecipeSummary[];
  preferences: Preferences;
  random: Random;
}

/** One wheel, with what the wheels before it have used up. */
export interface Deal {
  table: Table;
  candidates: RecipeSummary[];
  slices: RecipeSummary[];
  relaxed: Relaxation[];
  rejectedIds: ReadonlySet<string>;
  shownIds: ReadonlySet<string>;
}

type History = Pick<Deal, 'table' | 'relaxed' | 'rejectedIds' | 'shownIds'>;

const RELAX_ORDER = ['effort', 'vibe'] as const;

const matchesAfter = ({table, rejectedIds}: History, dropped: Relaxation[]): RecipeSummary[] => {
  const filters: Filters = {...table.picks};
  for (const {filter} of dropped) filters[filter] = null;
  return matching(table.recipes, filters).filter(({id}) => !rejectedIds.has(id));
};

/** What stands in for each effort, the nearest first. */
const NEAREST_EFFORTS: Record<Effort, Effort[]> = {
  easy: ['easy', 'medium', 'project'],
  medium: ['medium', 'easy', 'project'],
  project: ['project', 'medium', 'easy'],
};

const isTooHard = ({picks}: Table, recipe: RecipeSummary): boolean =>
  picks.effort === 'easy' && recipe.effort === 'project';

const isRested = ({preferences}: Table, {id}: RecipeSummary): boolean =>
  !preferences.recentIds.has(id);

/** The others get a slice only to make up the number. */
const isWelcome = (table: Table, recipe: RecipeSummary): boolean =>
  isRested(table, recipe) && !isTooHard(table, recipe);

const ifEnough = (all: RecipeSummary[], keep: (one: RecipeSummary) => boolean): RecipeSummary[] => {
  const kept = all.filter(keep);
  return kept.length >= MIN_CANDIDATES ? kept : all;
};

const poolOf = (history: History): RecipeSummary[] => {
  const {table, relaxed} = history;
  const rested = ifEnough(matchesAfter(history, relaxed), (one) => isRested(table, one));
  return ifEnough(rested, (one) => !isTooHard(table, one));
};

const dropNextFilter = (
  history: History,
  reason: Relaxation['reason'],
  matches = matchesAfter(history, history.relaxed).length,
): History | null => {
  const {table, relaxed} = history;
  const filter = RELAX_ORDER.filter((name) => table.picks[name])[relaxed.length];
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
  const {table, shownIds} = history;
  const {effort} = table.picks;
  const ranks: ((recipe: RecipeSummary) => number | boolean)[] = [
    (recipe) => isTooHard(table, recipe),
    (recipe) => !keep.includes(recipe),
    (recipe) => shownIds.has(recipe.id),
    (recipe) => (effort ? NEAREST_EFFORTS[effort].indexOf(recipe.effort) : 0),
  ];
  const drawn = drawOrder(poolOf(history), table.random, table.preferences.weightOf).sort((a, b) =>
    ranks.reduce((order, rank) => order || Number(rank(a)) - Number(rank(b)), 0),
  );
  const seats = drawn.some((recipe) => isTooHard(table, recipe)) ? MIN_CANDIDATES : MAX_SLICES;
  const candidates = drawn.slice(0, seats);
  return {
    ...history,
    candidates,
    slices: arrangeSlices(candidates, table.random),
    shownIds: new Set([...shownIds, ...candidates.map(({id}) => id)]),
  };
};

const relaxUntilUnseen = (history: History): History | null => {
  const unseen = poolOf(history).filter(({id}) => !history.shownIds.has(id));
  if (unseen.some((recipe) => isWelcome(history.table, recipe))) return history;
  const looser = dropNextFilter(history, 'seen');
  if (looser) return relaxUntilUnseen(looser);
  return unseen.length > 0 ? history : null;
};

export const firstDeal = (table: Table): Deal => {
  const history = relaxUntilEnough(
    {table, relaxed: [], rejectedIds: new Set(), shownIds: new Set()},
    () => true,
  );
  return fillWheel(history, closerMatches(history, MAX_SLICES));
};

/** "Not this one". Null if the wheel would be left with too few recipes. */
export const dealWithout = (deal: Deal, recipeId: string): Deal | null => {
  const history = relaxUntilEnough(
    {...deal, rejectedIds: new Set([...deal.rejectedIds, recipeId])},
    (recipe) => isWelcome(deal.table, recipe),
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

export const hasFewMatches = ({table}: Deal): boolean =>
  matching(table.recipes, table.picks).length < MIN_CANDIDATES;
