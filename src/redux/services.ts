import type {TypedStartListening} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';

import type {AppDispatch, RootState} from './store';

/** Work that runs from the store, whatever is on screen. */
export type Service = (startListening: TypedStartListening<RootState, AppDispatch>) => void;

interface Store {
  dispatch: AppDispatch;
  getState: () => RootState;
}

export const selectIsOpen = (state: RootState): boolean => state.app.stage !== 'opening';

/**
 * Calls `run` once the app has opened, and again whenever what `select` gives changes. What `run`
 * returns is called before the next run, as an effect's clean-up is.
 */
export const follow =
  <Value>(
    select: (state: RootState) => Value,
    run: (value: Value, store: Store) => (() => void) | void,
  ): Service =>
  (startListening) =>
    startListening({
      predicate: (_, state, before) =>
        selectIsOpen(state) &&
        (!selectIsOpen(before) || !shallowEqual(select(state), select(before))),
      effect: async (_, listener) => {
        const {signal} = listener;
        listener.cancelActiveListeners();
        const stop = run(select(listener.getState()), listener);
        if (!stop) return;
        if (signal.aborted) stop();
        else signal.addEventListener('abort', () => stop());
        await listener.pause(new Promise(() => undefined));
      },
    });

export const onceOpen = (run: (store: Store) => (() => void) | void): Service =>
  follow(
    () => null,
    (_, store) => run(store),
  );
