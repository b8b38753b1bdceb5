import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {layout} from '../styles/layout';
import {usePalette} from '../styles/themes';

interface Props {
  order: number;
  state?: 'ahead' | 'current' | 'done';
}

export const StepNumber = ({order, state = 'ahead'}: Props): ReactElement => {
  const colors = usePalette();
  const [backgroundColor, color] = {
    ahead: ['transparent', colors.primary],
    current: [colors.primary, colors.onPrimary],
    done: [colors.primaryContainer, colors.onPrimaryContainer],
  }[state];
  return (
    <View
      style={[
        styles.circle,
        {backgroundColor, borderColor: state === 'done' ? backgroundColor : colors.primary},
      ]}
    >
      <Text variant="labelLarge" style={[layout.bold, {color}]}>
        {order + 1}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  circle: {
    minWidth: 32,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 999,
    paddingHorizontal: 4,
  },
});
