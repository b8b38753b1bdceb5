import {logLocally} from '../../../dao/errorLog';
import * as cache from '../../../dao/onlineRecipes';
import {recipeSource} from '../../../dao/recipeSource';
import {THIS_BUILD, toCached} from '../../../dao/recordReader';
import type {RawRecipe} from '../../../domain/online/record';
import {readReply} from '../../../domain/online/reply';
import {onlineRecipeId} from '../../../domain/online/summaryFromRecord';
import type {MealType} from '../../../domain/recipes/tags';
import {createSerialQueue} from '../../../domain/serialQueue';
import type {AppThunk} from '../../store';
import {fetchBegan, fetchFailed, fetchSucceeded, recordRead, summariesRead} from './slice';

const FRESH_FOR_MS = 15 * 60 * 1000;
/** Records are read for this long at a time. The write that follows lets the screen catch up. */
const SLICE_MS = 12;
const RESUMMARIZED_AT_ONCE = 50;

// Replies are stored one at a time, so that each adds its meal type to what the last one left.
const enqueue = createSerialQueue();

/** Gives a check that turns false once the user has begun to clear their data. */
const untilWipe = (): AppThunk<() => boolean> => (_, getState) => {
  const {wipeCount} = getState().app;
  return () => getState().app.wipeCount === wipeCount;
};

const storeReply =
  (reply: RawRecipe[], mealType: MealType, isWanted: () => boolean): AppThunk =>
  async (dispatch, getState) => {
    const summaries = new Map(getState().online.summaries.map((summary) => [summary.id, summary]));
    const fetchedAt = Date.now();
    const skipped: string[] = [];
    const slice: cache.CachedRecipe[] = [];
    let sliceBegan = performance.now();

    for (const item of readReply(reply)) {
      if ('record' in item) {
        const earlier = summaries.get(onlineRecipeId(item.record))?.mealTypes ?? [];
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
    for (const {id} of await cache.evictUntouchedRecipes()) summaries.delete(id);
    if (isWanted()) dispatch(summariesRead([...summaries.values()]));
  };

/** Runs in the background: nothing on screen waits for it. */
export const refreshRecipes =
  (mealType: MealType): AppThunk =>
  async (dispatch, getState) => {
    const {askedAt} = getState().online;
    const now = Date.now();
    if (Math.abs(now - (askedAt[mealType] ?? 0)) < FRESH_FOR_MS) return;

    const isWanted = dispatch(untilWipe());
    dispatch(fetchBegan({mealType, now}));
    try {
      const reply = await recipeSource.fetchRecipes(mealType);
      await enqueue(() => dispatch(storeReply(reply, mealType, isWanted)));
      dispatch(fetchSucceeded(mealType));
    } catch (error) {
      if (!isWanted()) return;
      dispatch(fetchFailed(mealType));
      await logLocally([`No ${mealType} recipes were stored: ${String(error)}`]);
    }
  };

/** Brings the diets, vibes and images of recipes cached by another release up to this one's rules. */
export const resummarizeCache = (): AppThunk => (dispatch) => {
  const isWanted = dispatch(untilWipe());
  return enqueue(async () => {
    const ids = await cache.readIdsFromOtherBuilds(THIS_BUILD);
    if (ids.length === 0) return;
    while (ids.length > 0) {
      const stale = await cache.readStoredRecords(ids.splice(0, RESUMMARIZED_AT_ONCE));
      if (!isWanted()) return;
      await cache.upsertCachedRecipes(
        stale.map(({record, mealTypes, fetchedAt}) => toCached(record, mealTypes, fetchedAt)),
      );
    }
    const summaries = await cache.readOnlineSummaries();
    if (isWanted()) dispatch(summariesRead(summaries));
  }).catch((error: unknown) => logLocally([`The cache was not read again: ${String(error)}`]));
};

export const loadOnlineRecipe =
  (id: string): AppThunk =>
  async (dispatch) => {
    const stored = await cache.readStoredRecord(id).catch(() => undefined);
    dispatch(recordRead({id, stored: stored ?? null}));
  };
