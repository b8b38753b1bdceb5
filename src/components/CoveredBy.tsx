import {type ReactElement, type ReactNode, useEffect, useSyncExternalStore} from 'react';
import {Platform, View} from 'react-native';

import {layout} from '../styles/layout';

type Layer = 'sheet' | 'dialog';

const openCounts: Record<Layer, number> = {sheet: 0, dialog: 0};
const watchers = new Set<() => void>();

const count = (layer: Layer, change: number): void => {
  openCounts[layer] += change;
  watchers.forEach((notify) => notify());
};

const watch = (notify: () => void): (() => void) => {
  watchers.add(notify);
  return () => watchers.delete(notify);
};

/** For as long as the caller is mounted, hides what is `CoveredBy` this layer. */
export const useCover = (layer: Layer): void =>
  useEffect(() => {
    // A browser has `aria-modal` for this.
    if (Platform.OS === 'web') return undefined;
    count(layer, 1);
    return () => count(layer, -1);
  }, [layer]);

/**
 * Keeps VoiceOver and TalkBack out of what lies behind a sheet or dialog. It goes inside any
 * `Portal.Host`, or it would hide the dialog too.
 */
export const CoveredBy = ({layer, children}: {layer: Layer; children: ReactNode}): ReactElement => {
  const covered = useSyncExternalStore(watch, () => openCounts[layer] > 0);
  return (
    // A view that only now became a native one would take its children off the screen and back.
    <View collapsable={false} aria-hidden={covered} style={layout.fill}>
      {children}
    </View>
  );
};
