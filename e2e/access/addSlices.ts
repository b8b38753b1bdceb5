import {labelSizes} from '../../src/screens/Wheel/sizes';

/** Copies one of the wheel's slices for each name, which spares dealing wheel after wheel. */
export const addSlices = async (app, names) => {
  const slices = app.part('wheel-slice');
  const count = await slices.count();
  const size = await app.part('wheel').evaluate((wheel) => wheel.offsetWidth);
  const labels = names.map((name) => ({name, ...labelSizes(name, count, size).font}));
  await slices.first().evaluate((slice, wanted) => {
    for (const {name, fontSize, lineHeight} of wanted) {
      const text = slice.parentElement.appendChild(slice.cloneNode(true)).querySelector('[dir]');
      text.textContent = name;
      Object.assign(text.style, {fontSize: `${fontSize}px`, lineHeight: `${lineHeight}px`});
    }
  }, labels);
};
