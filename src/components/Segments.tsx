import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {layout} from '../styles/layout';
import {usePalette} from '../styles/themes';
import {Touchable} from './Touchable';

interface Segment<Value> {
  value: Value;
  label: string;
  caption?: string;
  spokenLabel?: string;
}

interface Props<Value> {
  label: string;
  segments: Segment<Value>[];
  selected: Value | null;
  onSelect: (value: Value) => void;
}

/** Unlike Paper's segmented buttons, it wraps long labels and tells a browser which is chosen. */
export const Segments = <Value,>({
  label,
  segments,
  selected,
  onSelect,
}: Props<Value>): ReactElement => {
  const colors = usePalette();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, {backgroundColor: colors.surfaceVariant}]}
    >
      {segments.map((segment) => {
        const checked = segment.value === selected;
        return (
          <Touchable
            key={String(segment.value)}
            role="radio"
            aria-checked={checked}
            aria-label={segment.spokenLabel}
            onPress={() => onSelect(segment.value)}
            style={[styles.segment, checked && {backgroundColor: colors.primary}]}
          >
            <Text
              variant="labelLarge"
              style={[layout.centeredText, {color: checked ? colors.onPrimary : colors.onSurface}]}
            >
              {segment.label}
            </Text>
            {segment.caption && (
              <Text
                variant="bodySmall"
                style={[
                  styles.caption,
                  {color: checked ? colors.onPrimary : colors.onSurfaceVariant},
                ]}
              >
                {segment.caption}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  track: {flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%', borderRadius: 16, padding: 3},
  segment: {
    flexGrow: 1,
    minWidth: 60,
    maxWidth: '100%',
    borderRadius: 13,
    paddingHorizontal: 8,
    paddingVertical: 4,
  },
  caption: {textAlign: 'center', letterSpacing: 0},
});
