export const MIN_SERVINGS = 1;
export const MAX_SERVINGS = 12;

export const clampServings = (servings: number): number =>
  Math.min(MAX_SERVINGS, Math.max(MIN_SERVINGS, servings));
