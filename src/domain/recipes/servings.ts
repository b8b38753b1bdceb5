export const MIN_SERVINGS = 1;
export const MAX_SERVINGS = 12;
