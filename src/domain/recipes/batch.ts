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
