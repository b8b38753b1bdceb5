import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {layout} from '../styles/layout';
import {usePalette} from '../styles/themes';
import {IconAction} from './IconAction';
import {LiveRegion} from './LiveRegion';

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

export const Stepper = ({value, down, up, onStep}: Props): ReactElement => (
  <View style={styles.stepper}>
    <StepButton direction={-1} onStep={onStep} {...down} />
    <LiveRegion says={value} style={styles.region}>
      <Text variant="titleMedium" style={[layout.digits, styles.value]}>
        {value}
      </Text>
    </LiveRegion>
    <StepButton direction={1} onStep={onStep} {...up} />
  </View>
);

const styles = StyleSheet.create({
  stepper: {flexDirection: 'row', alignItems: 'center', gap: 8, maxWidth: '100%'},
  region: {minWidth: 96, flexShrink: 1},
  value: {textAlign: 'center'},
});
