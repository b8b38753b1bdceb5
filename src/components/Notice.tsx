import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import type {IconName} from '../styles/iconNames';
import {layout} from '../styles/layout';
import {usePalette} from '../styles/themes';
import {Icon} from './Icon';

interface Props {
  text: string;
  icon?: IconName;
  action?: ReactNode;
}

export const Notice = ({text, icon = 'information-outline', action}: Props): ReactElement => {
  const colors = usePalette();
  return (
    <View role="status" style={[styles.notice, {backgroundColor: colors.tertiaryContainer}]}>
      <Icon name={icon} color={colors.onTertiaryContainer} size={20} />
      <View style={styles.body}>
        <Text variant="bodyMedium" style={[layout.shrink, {color: colors.onTertiaryContainer}]}>
          {text}
        </Text>
        {action}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderRadius: 12,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  body: {flex: 1, alignItems: 'flex-start'},
});
