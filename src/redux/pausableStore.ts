import type {AppStore, RootState} from './store';

export interface PausableStore {
  store: AppStore;
  /** Holds the state as it now is, until what it gives is called. */
  pause: () => () => void;
  /** Shows the state as it now is, without ending a pause. */
  catchUp: () => void;
}

/** A view of the store that can stand still. What is dispatched to it always reaches the real one. */
export const pausableStore = (real: AppStore): PausableStore => {
  const listeners = new Set<() => void>();
  let held: RootState | undefined;

  const subscribe = (listener: () => void): (() => void) => {
    const unsubscribe = real.subscribe(() => held ?? listener());
    listeners.add(listener);
    return () => {
      unsubscribe();
      listeners.delete(listener);
    };
  };

  const notify = (): void => listeners.forEach((listener) => listener());

  return {
    store: {...real, subscribe, getState: () => held ?? real.getState()},
    pause: () => {
      held = real.getState();
      return () => {
        held = undefined;
        notify();
      };
    },
    catchUp: () => {
      held &&= real.getState();
      notify();
    },
  };
};
