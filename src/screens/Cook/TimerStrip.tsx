import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Text} from 'react-native-paper';

import {Countdown} from '../../components/timers/Countdown';
import {Touchable} from '../../components/Touchable';
import {bySoonest, isActive} from '../../domain/timers/timerList';
import {sheetChanged} from '../../redux/features/app/slice';
import {selectTimerName} from '../../redux/features/timers/selectors';
import {useAppDispatch, useAppSelector, useAppStore} from '../../redux/hooks';
import {layout} from '../../styles/layout';
import {usePalette} from '../../styles/themes';

/** Every timer that is counting, whichever step or recipe it belongs to. */
export const TimerStrip = (): ReactElement | null => {
  const colors = usePalette();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const timers = bySoonest(useAppSelector((state) => state.timers.list).filter(isActive));
  if (timers.length === 0) return null;

  const ink = {color: colors.onPrimaryContainer};
  return (
    <ScrollView style={styles.strip} contentContainerStyle={[layout.column, styles.pills]}>
      {timers.map((timer) => (
        <Touchable
          key={timer.id}
          testID="running-timer"
          onPress={() => dispatch(sheetChanged('timers'))}
          style={[styles.pill, {backgroundColor: colors.primaryContainer}]}
        >
          <Countdown timer={timer} style={[layout.centeredText, ink]} />
          <Text variant="labelMedium" style={[styles.label, ink]}>
            {selectTimerName(store.getState(), timer)}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  strip: {flexGrow: 0, flexShrink: 0, maxHeight: '36%'},
  pills: {flexDirection: 'row', flexWrap: 'wrap', gap: 4, paddingVertical: 6},
  pill: {flexGrow: 1, maxWidth: '100%', borderRadius: 12, paddingHorizontal: 8},
  label: {maxWidth: '100%', letterSpacing: 0, textAlign: 'center'},
});
