import {logLocally} from '../../../dao/errorLog';
import * as cache from '../../../dao/onlineRecipes';
import {toCached} from '../../../dao/recordReader';
import type {RawRecipe} from '../../../domain/online/record';
import {readReply} from '../../../domain/online/reply';
import {onlineRecipeId} from '../../../domain/online/summaryFromRecord';
import type {MealType} from '../../../domain/recipes/tags';
import type {RecipeSummary} from '../../../domain/recipes/types';
import type {AppThunk, RootState} from '../../store';
import {summariesRead} from './slice';

/** Records are read for this long at a time. The write that follows lets the screen catch up. */
const SLICE_MS = 12;

type Summaries = Map<string, RecipeSummary>;

const summariesIn = ({online}: RootState): Summaries =>
  new Map(online.summaries.map((summary) => [summary.id, summary]));

/**
 * Those that an earlier reply withdrew. They wait for the next one, and for as long as the user has
 * had them open, so that a wheel or a page on screen keeps its recipes.
 */
const evictWithdrawn = async (summaries: Summaries, {online, cooks}: RootState): Promise<void> => {
  const open = new Set([...online.records.map(({id}) => id), ...cooks.map((one) => one.recipeId)]);
  const ids = [...summaries.values()]
    .filter(({id, mealTypes}) => mealTypes.length === 0 && !open.has(id))
    .map(({id}) => id);
  if (ids.length === 0) return;
  for (const {id} of await cache.evictUnusedRecipes(ids)) summaries.delete(id);
};

const withdrawUnlisted = async (
  summaries: Summaries,
  mealType: MealType,
  listed: Set<string>,
): Promise<void> => {
  const gone = [...summaries.values()].filter(
    ({id, mealTypes}) => mealTypes.includes(mealType) && !listed.has(id),
  );
  if (gone.length === 0) return;
  await cache.withdrawRecipes(
    mealType,
    gone.map(({id}) => id),
  );
  for (const summary of gone) {
    const mealTypes = summary.mealTypes.filter((other) => other !== mealType);
    summaries.set(summary.id, {...summary, mealTypes});
  }
};

/** For a reply that the cache already holds, as most are: none of its records is read again. */
export const keepStoredReply =
  (isWanted: () => boolean): AppThunk =>
  async (dispatch, getState) => {
    const summaries = summariesIn(getState());
    const {size} = summaries;
    await evictWithdrawn(summaries, getState());
    if (isWanted() && summaries.size < size) dispatch(summariesRead([...summaries.values()]));
  };

export const storeReply =
  (reply: RawRecipe[], mealType: MealType, isWanted: () => boolean): AppThunk =>
  async (dispatch, getState) => {
    const summaries = summariesIn(getState());
    const fetchedAt = Date.now();
    const listed = new Set<string>();
    const skipped: string[] = [];
    const slice: cache.CachedRecipe[] = [];
    let sliceBegan = performance.now();

    for (const item of readReply(reply)) {
      if ('record' in item) {
        const id = onlineRecipeId(item.record);
        const earlier = summaries.get(id)?.mealTypes ?? [];
        listed.add(id);
        slice.push(toCached(item.record, [...new Set([...earlier, mealType])], fetchedAt));
      } else {
        skipped.push(`Skipped ${mealType} record ${item.index}: ${item.reason}`);
      }
      if (item.index < reply.length - 1 && performance.now() - sliceBegan < SLICE_MS) continue;
      if (!isWanted()) return;
      await cache.upsertCachedRecipes(slice);
      for (const {summary} of slice.splice(0)) summaries.set(summary.id, summary);
      sliceBegan = performance.now();
    }

    if (isWanted() && skipped.length > 0) await logLocally(skipped);
    // A reply in which nothing can be read is the backend's fault, and withdraws nothing.
    if (listed.size === 0 && skipped.length > 0) return;
    await evictWithdrawn(summaries, getState());
    await withdrawUnlisted(summaries, mealType, listed);
    if (isWanted()) dispatch(summariesRead([...summaries.values()]));
  };
