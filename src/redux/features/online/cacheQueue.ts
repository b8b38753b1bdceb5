import {createSerialQueue} from '../../../domain/serialQueue';
import type {AppThunk} from '../../store';

/** The cache changes one job at a time, so that each starts from what the last one left. */
export const enqueueCacheJob = createSerialQueue();

/** Gives a check that turns false once the user has begun to clear their data. */
export const untilWipe = (): AppThunk<() => boolean> => (_, getState) => {
  const {wipeCount} = getState().app;
  return () => getState().app.wipeCount === wipeCount;
};
