import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {layout} from '../styles/layout';
import {usePalette} from '../styles/themes';
import {IconAction} from './IconAction';
import {useAnnouncement} from './useAnnouncement';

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

interface ButtonProps extends Direction, Pick<Props, 'onStep'> {
  direction: 1 | -1;
}

const StepButton = ({direction, label, possible, onStep}: ButtonProps): ReactElement => {
  const colors = usePalette();
  return (
    <IconAction
      icon={direction > 0 ? 'plus' : 'minus'}
      label={label}
      disabled={!possible}
      onPress={() => onStep(direction)}
      color={colors.onPrimaryContainer}
      fill={colors.primaryContainer}
    />
  );
};

export const Stepper = ({value, down, up, onStep}: Props): ReactElement => {
  useAnnouncement(value);
  return (
    <View style={styles.stepper}>
      <StepButton direction={-1} onStep={onStep} {...down} />
      <Text aria-live="polite" variant="titleMedium" style={[layout.digits, styles.value]}>
        {value}
      </Text>
      <StepButton direction={1} onStep={onStep} {...up} />
    </View>
  );
};

const styles = StyleSheet.create({
  stepper: {flexDirection: 'row', alignItems: 'center', gap: 8, maxWidth: '100%'},
  value: {minWidth: 96, flexShrink: 1, textAlign: 'center'},
});
