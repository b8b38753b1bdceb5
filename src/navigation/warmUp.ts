export const warmUp = (): (() => void) => () => undefined;
