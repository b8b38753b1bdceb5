import type {AppThunk} from '../../store';
import {messageChanged} from './slice';

export const homeLeft = (): AppThunk<void> => (dispatch, getState) => {
  if (getState().app.message?.onlyOnHome) dispatch(messageChanged(null));
};
