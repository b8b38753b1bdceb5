import {type ComponentType, createElement, type ReactElement, useSyncExternalStore} from 'react';

import {wait} from '../domain/wait';
import type {OnlineThunks} from '../redux/features/online/services';
import type {Views} from './parts';
import {LoadingView} from './ScreenStates';

// A browser must download code before it can run it, so what Home does not need is a chunk of its
// own. There is only one, since Metro would move what several share into the file that loads first.

/** A browser's gestures need no root, and importing one would load Reanimated before Home. */
export {View as GestureRoot} from 'react-native';

type Parts = typeof import('./parts');

const RETRY_MS = 2000;

let parts: Parts | undefined;
let loading: Promise<Parts> | undefined;

const download = (): Promise<Parts> => import('./parts').catch(() => wait(RETRY_MS).then(download));

const load = (): Promise<Parts> => (loading ??= download().then((loaded) => (parts = loaded)));

const onLoaded = (notify: () => void): (() => void) => {
  void load().then(notify);
  return () => undefined;
};

/** Unlike React's `lazy`, it shows a loaded view without suspending first. */
export const lazyView = (name: keyof Views): (() => ComponentType<object>) => {
  const Lazy = (props: object): ReactElement => {
    const views = useSyncExternalStore(onLoaded, () => parts?.VIEWS);
    return views ? createElement(views[name]() as ComponentType<object>, props) : <LoadingView />;
  };
  return () => Lazy;
};

export const loadOnlineThunks = async (): Promise<OnlineThunks> => (await load()).onlineThunks();

/** Every screen must still open after the network has gone. */
export const fetchParts = (): void => void load();
