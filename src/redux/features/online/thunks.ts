import {logLocally} from '../../../dao/errorLog';
import * as cache from '../../../dao/onlineRecipes';
import {digestOf, readLastFetch, saveLastFetch} from '../../../dao/recipeFetches';
import {recipeSource} from '../../../dao/recipeSource';
import {THIS_BUILD, toCached} from '../../../dao/recordReader';
import type {MealType} from '../../../domain/recipes/tags';
import type {AppThunk} from '../../store';
import {enqueueCacheJob, untilWipe} from './cacheQueue';
import {fetchBegan, fetchFailed, fetchSucceeded, recordRead, summariesRead} from './slice';
import {keepStoredReply, storeReply} from './storeReply';

const FRESH_FOR_MS = 15 * 60 * 1000;
const RESUMMARIZED_AT_ONCE = 50;

const isFresh = (askedAt = 0): boolean => Math.abs(Date.now() - askedAt) < FRESH_FOR_MS;

/** Runs in the background: nothing on screen waits for it. */
export const refreshRecipes =
  (mealType: MealType): AppThunk =>
  async (dispatch, getState) => {
    if (isFresh(getState().online.askedAt[mealType])) return;

    const now = Date.now();
    const isWanted = dispatch(untilWipe());
    dispatch(fetchBegan({mealType, now}));
    try {
      const earlier = (await readLastFetch(mealType))?.askedAt;
      if (!isWanted()) return;
      if (earlier && isFresh(earlier)) return void dispatch(fetchBegan({mealType, now: earlier}));

      const reply = await recipeSource.fetchRecipes(mealType);
      await enqueueCacheJob(async () => {
        const digest = await digestOf(reply);
        const isStored = digest !== null && digest === (await readLastFetch(mealType))?.digest;
        await dispatch(
          isStored ? keepStoredReply(isWanted) : storeReply(reply, mealType, isWanted),
        );
        if (isWanted()) await saveLastFetch(mealType, {askedAt: now, digest});
      });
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
  return enqueueCacheJob(async () => {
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
