import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {layout} from '../styles/layout';
import {usePalette} from '../styles/themes';
import {IconAction} from './IconAction';
import {Text} from './Text';

interface Direction {
  label: string;
  possible: boolean;
}

interface Props {
  value: string;
  down: Direction;
  up: Direction;
  onStep: (direction: 1 | -1) => void;
}

export const Stepper = ({value, down, up, onStep}: Props): ReactElement => {
  const colors = usePalette();
  const tone = {color: colors.onPrimaryContainer, fill: colors.primaryContainer};
  return (
    <View style={styles.stepper}>
      <IconAction
        icon="minus"
        label={down.label}
        disabled={!down.possible}
        onPress={() => onStep(-1)}
        {...tone}
      />
      <Text aria-live="polite" variant="titleMedium" style={[layout.digits, styles.value]}>
        {value}
      </Text>
      <IconAction
        icon="plus"
        label={up.label}
        disabled={!up.possible}
        onPress={() => onStep(1)}
        {...tone}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  stepper: {flexDirection: 'row', alignItems: 'center', gap: 8, maxWidth: '100%'},
  value: {minWidth: 96, flexShrink: 1, textAlign: 'center'},
});
