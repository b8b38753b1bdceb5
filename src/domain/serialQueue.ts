export type Enqueue = <T>(task: () => Promise<T>) => Promise<T>;

/** Runs tasks one after another. A failure reaches its own caller and no other. */
export const createSerialQueue = (): Enqueue => {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = result.catch(() => undefined);
    return result;
  };
};
