import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Text} from 'react-native-paper';

import {useWords} from '../i18n/useWords';
import {layout} from '../styles/layout';
import {usePalette} from '../styles/themes';
import {IconAction} from './IconAction';
import {useLiftsMessages} from './messageLift';
import {TimerBadge} from './timers/TimerBadge';

interface Props {
  title: string;
  /** A screen over the tabs has a Back button, and keeps clear of the home bar itself. */
  stacked?: boolean;
  /** In the app bar, on the title's line and under it. */
  besideTitle?: ReactNode;
  belowTitle?: ReactNode;
  /** In the app bar, before the timers. */
  action?: ReactNode;
  /** In place of the timers' badge. */
  lastAction?: ReactNode;
  /** Stays in reach while the content scrolls. */
  footer?: ReactNode;
  children?: ReactNode;
}

export const Screen = ({
  title,
  stacked,
  besideTitle,
  belowTitle,
  action,
  lastAction,
  footer,
  children,
}: Props): ReactElement => {
  const {t} = useWords();
  const colors = usePalette();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const liftMessages = useLiftsMessages(Boolean(footer));
  const sides = {paddingLeft: insets.left, paddingRight: insets.right};

  return (
    <View
      style={[
        layout.fill,
        {backgroundColor: colors.background, paddingBottom: stacked ? insets.bottom : 0},
      ]}
    >
      <View role="banner" style={[sides, {backgroundColor: colors.bar, paddingTop: insets.top}]}>
        <View style={styles.bar}>
          {stacked && (
            <IconAction
              icon="arrow-left"
              label={t('common.goBack')}
              color={colors.onBar}
              onPress={() => navigation.goBack()}
            />
          )}
          <Text
            role="heading"
            variant="titleLarge"
            style={[styles.title, !stacked && styles.inset, {color: colors.onBar}]}
          >
            {title}
          </Text>
          {besideTitle}
          <View style={styles.actions}>
            {action}
            {lastAction ?? <TimerBadge />}
          </View>
        </View>
        {belowTitle}
      </View>
      <View role="main" style={[layout.fill, sides]}>
        <View style={layout.fill}>{children}</View>
        {footer && (
          <View onLayout={liftMessages} style={[styles.rule, {borderColor: colors.outlineVariant}]}>
            <View style={[layout.column, styles.footer]}>{footer}</View>
          </View>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: 8,
    paddingVertical: 6,
  },
  title: {maxWidth: '100%', fontSize: 20, fontWeight: '500'},
  inset: {paddingHorizontal: 8},
  actions: {flexDirection: 'row', alignItems: 'center', gap: 4, marginLeft: 'auto'},
  rule: {borderTopWidth: StyleSheet.hairlineWidth},
  footer: {flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingVertical: 10},
});
