import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import type {IconName} from '../styles/iconNames';
import {layout} from '../styles/layout';
import {usePalette} from '../styles/themes';
import {Icon} from './Icon';

interface Props {
  icon: IconName;
  text: string;
  /** Makes it stand out from its neighbours. */
  color?: string;
  spokenText?: string;
}

/** A few small words behind an icon. */
export const Fact = ({icon, text, color, spokenText}: Props): ReactElement => {
  const colors = usePalette();
  const ink = color ?? colors.onSurfaceVariant;
  const spoken = spokenText && ({accessible: true, role: 'img', 'aria-label': spokenText} as const);
  return (
    <View style={styles.fact} {...spoken}>
      <View style={styles.icon}>
        <Icon name={icon} color={ink} size={15} />
      </View>
      <Text
        variant="bodySmall"
        style={[styles.text, color !== undefined && layout.bold, {color: ink}]}
      >
        {text}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  fact: {flexDirection: 'row', gap: 4, maxWidth: '100%'},
  icon: {paddingTop: 1},
  text: {flexShrink: 1, fontSize: 13, lineHeight: 17, letterSpacing: 0},
});
