/**
 * Draws a finger through `points`, `stepMs` apart. The events carry their own times, so the
 * finger's speed is the same however busy the machine is.
 */
export const touch = async (page, points, stepMs = 16) => {
  const session = await page.context().newCDPSession(page);
  let timestamp = Date.now() / 1000;
  const send = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints,
      timestamp: (timestamp += stepMs / 1000),
    });
  for (const [index, point] of points.entries())
    await send(index === 0 ? 'touchStart' : 'touchMove', [point]);
  await send('touchEnd', []);
  await session.detach();
};

/** Swipes across the middle of an element: to the left for a negative distance. */
export const swipe = async (locator, distance) => {
  await locator.waitFor();
  const {x, y, width, height} = await locator.boundingBox();
  const points = Array.from({length: 11}, (_, index) => ({
    x: x + width / 2 + distance * (index / 10 - 0.5),
    y: y + height / 2,
  }));
  await touch(locator.page(), points);
};

/** Two taps on the middle of an element, whatever is there by the second, `gapMs` apart by their own times. */
export const doubleTap = async (locator, gapMs = 150) => {
  await locator.click({trial: true});
  const {x, y, width, height} = await locator.boundingBox();
  const page = locator.page();
  const session = await page.context().newCDPSession(page);
  const began = Date.now();
  for (const at of [began, began + gapMs]) {
    const touchPoints = [{x: x + width / 2, y: y + height / 2}];
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints,
      timestamp: at / 1000,
    });
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
      timestamp: (at + 40) / 1000,
    });
    await page.waitForTimeout(gapMs);
  }
  await session.detach();
};
