import {touch} from './touch';

/** The fork's slice, from where things are on screen. `offset` is 0 at its middle, 0.5 at a border. */
export const underFork = (app) =>
  app.part('wheel').evaluate((wheel) => {
    const middleOf = (element) => {
      const {x, y, width, height} = element.getBoundingClientRect();
      return {x: x + width / 2, y: y + height / 2};
    };
    const hub = middleOf(wheel);
    const bearing = (element) => {
      const {x, y} = middleOf(element);
      return Math.atan2(x - hub.x, hub.y - y) / (2 * Math.PI);
    };
    const fork = [...wheel.closest('[role=main]').querySelectorAll('svg')].find(
      (picture) => !wheel.contains(picture),
    );
    const slices = [...wheel.querySelectorAll('[data-testid=wheel-slice]')];
    return slices
      .map((slice) => ({
        title: slice.ariaLabel,
        offset: Math.abs(bearing(slice) - bearing(fork)) * slices.length,
      }))
      .sort((one, other) => one.offset - other.offset)[0];
  });

/** Starts to watch the wheel. What it gives tells how far it has turned each frame, clockwise. */
export const watchTurns = async (app) => {
  const turns = await app.part('wheel').evaluateHandle((wheel) => {
    const angle = () => Number(wheel.style.transform.match(/rotate\((.*)deg\)/)[1]);
    const steps = [];
    let before = angle();
    new MutationObserver(() => {
      if (angle() !== before) steps.push(angle() - before);
      before = angle();
    }).observe(wheel, {attributeFilter: ['style']});
    return steps;
  });
  return () => turns.jsonValue();
};

/** Draws a finger round the hub. Degrees run clockwise from the top, and `speed` is a second. */
export const dragWheel = async (app, {from, by, speed}) => {
  const {x, y, width, height} = await app.part('wheel').boundingBox();
  const radius = await app.part('wheel').evaluate((wheel) => wheel.offsetWidth * 0.35);
  const STEPS = 12;
  const points = Array.from({length: STEPS + 1}, (_, step) => {
    const radians = ((from + (by * step) / STEPS) * Math.PI) / 180;
    return {
      x: x + width / 2 + radius * Math.sin(radians),
      y: y + height / 2 - radius * Math.cos(radians),
    };
  });
  await touch(app.page, points, (1000 * Math.abs(by)) / speed / STEPS);
};

/** The most degrees by which a slice's name is off the level. */
export const steepestName = (app) =>
  app.part('wheel').evaluate((wheel) => {
    const onScreen = (element) =>
      element
        ? onScreen(element.parentElement).multiply(
            new DOMMatrix(getComputedStyle(element).transform),
          )
        : new DOMMatrix();
    const turns = [...wheel.querySelectorAll('[dir]')].map(onScreen);
    return Math.max(...turns.map(({a, b}) => Math.abs((Math.atan2(b, a) * 180) / Math.PI)));
  });
