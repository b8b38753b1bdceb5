const wrapTimeouts = () => {
  const SLOW_MS = 2000;
  const schedule = window.setTimeout;
  window.setTimeout = (run, delay, ...values) => {
    const fire = () =>
      delay >= SLOW_MS && globalThis.heldBack ? globalThis.heldBack.push(fire) : run(...values);
    return schedule(fire, delay);
  };
};

/** Call it after the clock is set, which replaces the page's timeouts too. */
export const allowHolds = (context) => context.addInitScript(wrapTimeouts);

/**
 * Holds back the page's slow timeouts until what it gives is called. A check finds its elements and
 * then reads them, and a message that left in between would have no size or color.
 */
export const holdStill = async (page) => {
  await page.evaluate(() => void (globalThis.heldBack = []));
  return () =>
    page.evaluate(() => {
      const {heldBack} = globalThis;
      globalThis.heldBack = null;
      heldBack.forEach((fire) => fire());
    });
};
