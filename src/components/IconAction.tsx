import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import type {IconName} from '../styles/iconNames';
import {usePalette} from '../styles/themes';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: string;
  fill?: string;
  disabled?: boolean;
}

export const IconAction = ({icon, label, onPress, color, fill, disabled}: Props): ReactElement => {
  const colors = usePalette();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.round, {backgroundColor: fill}, disabled && styles.disabled]}
    >
      <Icon name={icon} color={color ?? colors.onSurfaceVariant} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  round: {borderRadius: 22},
  disabled: {opacity: 0.38},
});
