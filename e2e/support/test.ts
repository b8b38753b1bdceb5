import {test as base, expect} from '@playwright/test';

import {App} from './app';

export {expect};

/** SQLite runs in a worker, which answers each message with one of its own. */
const watchDatabase = () => {
  globalThis.unansweredQueries = 0;
  globalThis.statements = new Set();
  window.Worker = class extends Worker {
    constructor(url, options) {
      super(url, options);
      globalThis.databaseWorker = this;
      this.addEventListener('message', () => globalThis.unansweredQueries--);
    }

    postMessage(message, transfer) {
      globalThis.unansweredQueries++;
      globalThis.statements.add(message.data?.source);
      super.postMessage(message, transfer);
    }
  };
};

/** A mouse click here stands for a deliberate tap, however soon it comes. Double taps use touch. */
const spaceOutClicks = () => {
  let clicks = 0;
  const delay = (event) => {
    if (event.pointerType === 'mouse')
      Object.defineProperty(event, 'timeStamp', {value: -1000 * ++clicks});
  };
  addEventListener('click', delay, true);
};

export const test = base.extend({
  /** The one origin besides its own that the app may call. */
  recipeSource: [null, {option: true}],

  /** Fails any test in which a page throws, or calls a third party. */
  watchdog: [
    async ({context, baseURL, recipeSource}, run) => {
      const errors = [];
      const strangers = [];
      context.on('weberror', (event) => errors.push(event.error().stack || String(event.error())));
      context.on('request', (request) => {
        const {protocol, origin, href} = new URL(request.url());
        if (protocol !== 'data:' && ![baseURL, recipeSource].includes(origin)) strangers.push(href);
      });
      await run();
      expect(errors, 'errors in the page').toEqual([]);
      expect(strangers, 'requests to other origins').toEqual([]);
    },
    {auto: true},
  ],

  app: async ({context, page, locale}, run) => {
    await context.addInitScript(watchDatabase);
    await context.addInitScript(spaceOutClicks);
    await run(new App(page, locale?.slice(0, 2)));
  },
});
