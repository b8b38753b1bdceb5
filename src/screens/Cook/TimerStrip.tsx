import {memo, type ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {Text} from '../../components/Text';
import {Countdown} from '../../components/timers/Countdown';
import {Touchable} from '../../components/Touchable';
import {bySoonest, isActive} from '../../domain/timers/timerList';
import {sheetToggled} from '../../redux/features/timers/slice';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {layout} from '../../styles/layout';
import {usePalette} from '../../styles/themes';

/** Every timer that is counting, whichever step or recipe it belongs to. */
export const TimerStrip = memo(function TimerStrip(): ReactElement | null {
  const colors = usePalette();
  const dispatch = useAppDispatch();
  const timers = bySoonest(useAppSelector((state) => state.timers.list).filter(isActive));
  if (timers.length === 0) return null;

  const ink = {color: colors.onPrimaryContainer};
  return (
    <ScrollView style={styles.strip} contentContainerStyle={[layout.column, styles.pills]}>
      {timers.map((timer) => (
        <Touchable
          key={timer.id}
          testID="running-timer"
          onPress={() => dispatch(sheetToggled(true))}
          style={[styles.pill, {backgroundColor: colors.primaryContainer}]}
        >
          <Countdown timer={timer} style={[layout.centeredText, ink]} />
          <Text variant="labelMedium" style={[styles.label, ink]}>
            {timer.label}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  strip: {flexGrow: 0, flexShrink: 0, maxHeight: '36%'},
  pills: {flexDirection: 'row', flexWrap: 'wrap', gap: 4, paddingVertical: 6},
  pill: {flexGrow: 1, maxWidth: '100%', borderRadius: 12, paddingHorizontal: 8},
  label: {maxWidth: '100%', letterSpacing: 0, textAlign: 'center'},
});
