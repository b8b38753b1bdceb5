import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Portal, ThemeProvider, useTheme} from 'react-native-paper';
import {SafeAreaInsetsContext, useSafeAreaInsets} from 'react-native-safe-area-context';

import {ErrorBoundary} from '../../components/ErrorBoundary';
import {useAppSelector} from '../../redux/hooks';
import {layout} from '../../styles/layout';
import {lightTheme, usePalette} from '../../styles/themes';
import {Alarm} from './Alarm';

const Alarms = (): ReactElement => {
  const colors = usePalette();
  // The alarm is yellow in the dark too, so its buttons keep their daylight colours.
  const daylight = {...useTheme(), ...lightTheme};
  const {top, left, right} = useSafeAreaInsets();
  const ended = useAppSelector((state) => state.timers.list).filter(({state}) => state === 'done');

  return (
    <ThemeProvider theme={daylight}>
      <View style={{height: top, backgroundColor: colors.bar}} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={[styles.alarms, {backgroundColor: colors.accent}]}
        contentContainerStyle={{paddingLeft: left, paddingRight: right}}
      >
        {ended.map((timer) => (
          <Alarm key={timer.id} timer={timer} />
        ))}
      </ScrollView>
    </ThemeProvider>
  );
};

/**
 * Ended timers take their room from the top of the whole app, dialogs and sheets included. So they
 * cover nothing, nothing covers them, and the buttons at a screen's foot stay under the finger.
 */
export const AlarmFrame = ({children}: {children: ReactNode}): ReactElement => {
  const insets = useSafeAreaInsets();
  const hasAlarm = useAppSelector(({timers}) => timers.list.some(({state}) => state === 'done'));

  return (
    <View style={layout.fill}>
      {hasAlarm && (
        <ErrorBoundary>
          <Alarms />
        </ErrorBoundary>
      )}
      <SafeAreaInsetsContext value={hasAlarm ? {...insets, top: 0} : insets}>
        <View style={layout.fill}>
          <Portal.Host>{children}</Portal.Host>
        </View>
      </SafeAreaInsetsContext>
    </View>
  );
};

const styles = StyleSheet.create({
  alarms: {flexGrow: 0, flexShrink: 0, maxHeight: '40%'},
});
