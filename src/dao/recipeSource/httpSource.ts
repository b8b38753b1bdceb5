import axios, {isAxiosError, type AxiosRequestConfig} from 'axios';
import {MAX_REPLY_BYTES} from '../../domain/online/limits';
import {brokenLimit, parseReply, REPLY_TOO_LARGE} from '../../domain/online/reply';
import type {MealType} from '../../domain/recipes/tags';
import {wait} from '../../domain/wait';
import type {RecipeSource} from './types';

const TIME_LIMIT_MS = 10_000;

/** The request says nothing about the user, and goes to no other host. */
const ANONYMOUS: AxiosRequestConfig = {
  withCredentials: false,
  withXSRFToken: false,
  fetchOptions: {referrerPolicy: 'no-referrer'},
  maxRedirects: 0,
  proxy: false,
  // Where a browser lets a page set a user agent, doing so costs a preflight request.
  headers: {Accept: 'application/json', 'User-Agent': false},
};

const causeOf = (error: unknown): string => {
  const status = isAxiosError(error) ? error.response?.status : undefined;
  if (status !== undefined && status >= 300) return `The server answered with status ${status}.`;
  const detail = error instanceof Error ? error.message : String(error);
  if (detail.includes('maxContentLength')) return REPLY_TOO_LARGE;
  return `The connection failed or was cut off (${detail}).`;
};

const download = async (baseURL: string, mealType: MealType, limitMs: number): Promise<string> => {
  // XHR, which a phone uses, ignores maxContentLength, and its timeout may count only idle time.
  const controller = new AbortController();
  let stoppedBecause: string | undefined;
  const stop = (cause: string): void => {
    stoppedBecause ??= cause;
    controller.abort();
  };
  const timer = setTimeout(() => stop(`No full reply came within ${limitMs / 1000} s.`), limitMs);
  try {
    const {data, status} = await axios.get<string>('/recipes', {
      ...ANONYMOUS,
      // A browser's XHR always sends cookies to the page's own origin; its fetch can leave them out.
      adapter: typeof document === 'undefined' ? ['xhr', 'http'] : 'fetch',
      baseURL,
      params: {mealType},
      responseType: 'text',
      signal: controller.signal,
      maxContentLength: MAX_REPLY_BYTES,
      onDownloadProgress: ({loaded, total = 0}) => {
        if (Math.max(loaded, total) > MAX_REPLY_BYTES) stop(REPLY_TOO_LARGE);
      },
    });
    // A browser hides the status of a redirect that it was told not to follow.
    if (status === 0) throw new Error('it was redirected');
    return data;
  } catch (error) {
    throw new Error(stoppedBecause ?? causeOf(error), {cause: error});
  } finally {
    clearTimeout(timer);
  }
};

export const createHttpSource = (baseUrl: string, timeLimitMs = TIME_LIMIT_MS): RecipeSource => ({
  fetchRecipes: async (mealType) => {
    const text = await download(baseUrl, mealType, timeLimitMs);
    const records = parseReply(text);
    // Each of these takes a few frames on a large reply, so the screen gets a turn between them.
    await wait(0);
    const broken = brokenLimit(text, records);
    if (broken) throw new Error(broken);
    await wait(0);
    return records;
  },
});
