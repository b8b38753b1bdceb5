/** A `tin` or a `loaf` pan gives a bake its shape, so such a recipe opens as it is written. */
export const PAN_KINDS = ['skillet', 'dish', 'tin', 'loaf'] as const;

/** The pan that the result depends on. A step names its size as `{pan}`. */
export interface Pan {
  kind: (typeof PAN_KINDS)[number];
  /** A diameter, a loaf pan's length, or the two sides of a square or oblong pan. */
  cm: [number] | [number, number];
}

export const BATCH_LIMITS = ['whole', 'tin', 'dough', 'simmer', 'frying', 'blend'] as const;

export interface SmallestBatch {
  servings: number;
  /** Why less will not work. */
  because: (typeof BATCH_LIMITS)[number];
}

type Size = Pan['cm'];

const sizes = (list: string): Size[] =>
  list.split(' ').map((size) => size.split('×').map(Number) as Size);

/** What shops sell, in centimeters. Each is also close to a whole number of inches. */
const SOLD = {
  skillet: sizes('16 20 24 26 28 30'),
  loaf: sizes('15 20 23 25'),
  round: sizes('10 13 15 18 20 23 25 28 30'),
  oblong: sizes('10×15 13×18 15×20 20×20 23×23 20×30 23×33 25×38'),
};

/** A pan may be this much fuller than the author's before a second one is needed. */
const OVERFILL = 1.15;

/** Only ever compared within one shape, so a circle needs no π. A longer loaf pan is wider too. */
const areaOf = ([length, width = length]: Size): number => length * width;

/** The fewest pans that keep the food at about the depth that the recipe was written for. */
export const pansFor = ({kind, cm}: Pan, factor: number): {count: number; cm: Size} => {
  const round = kind === 'skillet' ? SOLD.skillet : SOLD.round;
  const sold = cm.length === 2 ? SOLD.oblong : round;
  const options = [cm, ...(kind === 'loaf' && cm.length === 1 ? SOLD.loaf : sold)];
  const wanted = areaOf(cm) * factor;
  const count = Math.ceil(wanted / (Math.max(...options.map(areaOf)) * OVERFILL));
  const misfit = (size: Size): number => Math.abs(Math.log((areaOf(size) * count) / wanted));
  if (misfit(cm) <= Math.log(OVERFILL)) return {count, cm};
  const roomy = options.filter((size) => areaOf(size) * count * OVERFILL >= wanted);
  return {count, cm: roomy.sort((left, right) => misfit(left) - misfit(right))[0] ?? cm};
};
