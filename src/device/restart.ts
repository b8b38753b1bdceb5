/** Tries a start again. A phone can simply run it once more. */
export const restart = (start: () => void): void => start();
