import {CryptoDigestAlgorithm, digestStringAsync} from 'expo-crypto';

import type {RawRecipe} from '../domain/online/record';
import type {MealType} from '../domain/recipes/tags';
import {wait} from '../domain/wait';
import {readAll, write} from './database';
import {THIS_BUILD} from './recordReader';

/** The screen gets a turn after so many records. */
const DIGESTED_AT_ONCE = 200;

/** Of the last reply that was stored. */
interface Fetch {
  askedAt: number;
  /** Null once the cache has changed: see the triggers of format version 3. */
  digest: string | null;
}

export const readLastFetch = async (mealType: MealType): Promise<Fetch | undefined> =>
  (await readAll<Fetch>('SELECT * FROM recipeFetches WHERE mealType = ?', mealType))[0];

export const saveLastFetch = (mealType: MealType, {askedAt, digest}: Fetch): Promise<void> =>
  write('INSERT OR REPLACE INTO recipeFetches VALUES (?, ?, ?)', mealType, askedAt, digest);

/** Null for a reply that is nested too deeply to write out. Its sound records still count. */
export const digestOf = async (reply: RawRecipe[]): Promise<string | null> => {
  try {
    let digest = THIS_BUILD;
    for (let from = 0; from < reply.length; from += DIGESTED_AT_ONCE) {
      if (from > 0) await wait(0);
      const text = digest + JSON.stringify(reply.slice(from, from + DIGESTED_AT_ONCE));
      digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, text);
    }
    return digest;
  } catch {
    return null;
  }
};
