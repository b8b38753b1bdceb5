import type {RecipeSummary} from '../recipes/types';
import {type Filters, matching, MIN_CANDIDATES, type Picks} from './picks';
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
  picks: Picks;
  /** The recipes of the meal type and diet. */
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

const poolOf = (history: History): RecipeSummary[] => {
  const matches = matchesAfter(history, history.relaxed);
  const rested = matches.filter(({id}) => !history.table.preferences.recentIds.has(id));
  return rested.length >= MIN_CANDIDATES ? rested : matches;
};

const dropNextFilter = (history: History, reason: Relaxation['reason']): History | null => {
  const {table, relaxed} = history;
  const filter = RELAX_ORDER.filter((name) => table.picks[name])[relaxed.length];
  if (!filter) return null;
  const matches = matchesAfter(history, relaxed).length;
  return {...history, relaxed: [...relaxed, {filter, reason, matches}]};
};

const relaxUntilEnough = (history: History): History => {
  const enough = matchesAfter(history, history.relaxed).length >= MIN_CANDIDATES;
  const looser = enough ? null : dropNextFilter(history, 'few');
  return looser ? relaxUntilEnough(looser) : history;
};

/** The widest set of matches closer than the pool that has fewer than `limit` recipes. */
const closerMatches = (history: History, limit: number): RecipeSummary[] =>
  history.relaxed
    .map((_, count) => matchesAfter(history, history.relaxed.slice(0, count)))
    .filter((matches) => matches.length < limit)
    .pop() ?? [];

/** Seats those of `keep` that are in the pool, then draws recipes not yet shown, then the others. */
const fillWheel = (history: History, keep: RecipeSummary[]): Deal => {
  const {table, shownIds} = history;
  const drawn = drawOrder(poolOf(history), table.random, table.preferences.weightOf);
  const seated = new Set([
    ...keep.filter((recipe) => drawn.includes(recipe)),
    ...drawn.filter(({id}) => !shownIds.has(id)),
    ...drawn,
  ]);
  const candidates = [...seated].slice(0, MAX_SLICES);
  return {
    ...history,
    candidates,
    slices: arrangeSlices(candidates, table.random),
    shownIds: new Set([...shownIds, ...candidates.map(({id}) => id)]),
  };
};

const relaxUntilUnseen = (history: History): History | null => {
  if (poolOf(history).some(({id}) => !history.shownIds.has(id))) return history;
  const looser = dropNextFilter(history, 'seen');
  return looser && relaxUntilUnseen(looser);
};

export const firstDeal = (table: Table): Deal => {
  const history = relaxUntilEnough({
    table,
    relaxed: [],
    rejectedIds: new Set(),
    shownIds: new Set(),
  });
  return fillWheel(history, closerMatches(history, MAX_SLICES));
};

/** "Not this one". Null if the wheel would be left with too few recipes. */
export const dealWithout = (deal: Deal, recipeId: string): Deal | null => {
  const history = relaxUntilEnough({
    ...deal,
    rejectedIds: new Set([...deal.rejectedIds, recipeId]),
  });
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
