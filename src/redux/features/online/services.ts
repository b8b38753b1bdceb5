import {watchOffline} from '../../../device/network';
import {follow, onceOpen, type Service} from '../../services';
import {offlineChanged} from './slice';

export type OnlineThunks = Pick<typeof import('./thunks'), 'refreshRecipes' | 'resummarizeCache'>;

/** The thunks bring the text readers with them, so they are loaded when first needed. */
export const onlineServices = (load: () => Promise<OnlineThunks>): Service[] => [
  onceOpen(({dispatch}) => watchOffline((offline) => dispatch(offlineChanged(offline)))),
  follow(
    ({app}) => app.stage === 'complete',
    (loaded, {dispatch}) => {
      if (loaded) void load().then(({resummarizeCache}) => dispatch(resummarizeCache()));
    },
  ),
  follow(
    ({app, online, picks}) => ({
      wanted: app.stage === 'complete' && app.inFrontSince !== null && !online.offline,
      mealType: picks.mealType,
      homeVisits: picks.homeVisits,
    }),
    ({wanted, mealType}, {dispatch}) => {
      if (wanted) void load().then(({refreshRecipes}) => dispatch(refreshRecipes(mealType)));
    },
  ),
];
