import axios, {type AxiosAdapter} from 'axios';

import {MAX_REPLY_BYTES, REPLY_TOO_LARGE} from '../../domain/online/limits';

const TIME_LIMIT_MS = 10_000;

/** The request says nothing about the user, goes to no other host, and leaves no copy behind. */
const ANONYMOUS: RequestInit = {
  credentials: 'omit',
  redirect: 'manual',
  referrerPolicy: 'no-referrer',
  cache: 'no-store',
};

/** A phone ignores `cache`, but Android obeys this. In a browser it would cost a preflight. */
const cacheHeader = (): Record<string, string> =>
  typeof document === 'undefined' ? {'Cache-Control': 'no-cache, no-store'} : {};

class Refusal extends Error {}

const readBody = async ({status, ok, headers, body}: Response): Promise<Uint8Array> => {
  // A browser hides the status of a redirect that it was told not to follow.
  if (!ok)
    throw new Refusal(`The server answered with ${status ? `status ${status}` : 'a redirect'}.`);
  if (Number(headers.get('Content-Length')) > MAX_REPLY_BYTES) throw new Refusal(REPLY_TOO_LARGE);

  const reader = body?.getReader();
  const chunks: {bytes: Uint8Array; offset: number}[] = [];
  let length = 0;
  for (let next = await reader?.read(); next?.value; next = await reader?.read()) {
    chunks.push({bytes: next.value, offset: length});
    length += next.value.length;
    if (length > MAX_REPLY_BYTES) throw new Refusal(REPLY_TOO_LARGE);
  }
  const whole = new Uint8Array(length);
  for (const {bytes, offset} of chunks) whole.set(bytes, offset);
  return whole;
};

/**
 * On a phone, axios's XHR adapter follows redirects, and its fetch adapter sends cookies and reads
 * a reply of any size. This one is the same on phones and in a browser.
 */
const anonymousAdapter: AxiosAdapter = async (config) => {
  const {timeout = TIME_LIMIT_MS} = config;
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeout);
  try {
    const response = await fetch(axios.getUri(config), {
      ...ANONYMOUS,
      headers: {Accept: String(config.headers.Accept), ...cacheHeader()},
      signal: controller.signal,
    });
    const {status, statusText} = response;
    const headers = {'content-type': response.headers.get('Content-Type') ?? ''};
    return {data: await readBody(response), status, statusText, headers, config};
  } catch (cause) {
    if (controller.signal.aborted)
      throw new Error(`No full reply came within ${timeout / 1000} s.`, {cause});
    controller.abort();
    if (cause instanceof Refusal) throw cause;
    const detail = cause instanceof Error ? cause.message : String(cause);
    throw new Error(`The connection failed or was cut off (${detail}).`, {cause});
  } finally {
    clearTimeout(timer);
  }
};

/** The app's only way to the network. A reply's `data` is its bytes, and a failure names its cause. */
export const transport = axios.create({adapter: anonymousAdapter, timeout: TIME_LIMIT_MS});
