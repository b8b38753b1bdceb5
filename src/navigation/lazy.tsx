import type {OnlineThunks} from '../redux/features/online/services';
import {onlineThunks, VIEWS, type Views} from './parts';

export {GestureHandlerRootView as GestureRoot} from 'react-native-gesture-handler';

/** Gives what React Navigation takes as `getComponent`. */
export const lazyView = <Name extends keyof Views>(name: Name): Views[Name] => VIEWS[name];

export const loadOnlineThunks = (): Promise<OnlineThunks> => Promise.resolve(onlineThunks());

/** A phone has all the code already. */
export const fetchParts = (): void => undefined;
