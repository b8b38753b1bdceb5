import {useIsFocused} from '@react-navigation/native';
import {type ReactElement, useId} from 'react';
import {Platform, StyleSheet, View} from 'react-native';

import type {Timer} from '../../domain/timers/timer';
import {bySoonest} from '../../domain/timers/timerList';
import {useWords} from '../../i18n/useWords';
import {sheetChanged} from '../../redux/features/app/slice';
import {selectTimerName} from '../../redux/features/timers/selectors';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {usePalette} from '../../styles/themes';
import {Icon} from '../Icon';
import {IconAction} from '../IconAction';
import {Touchable} from '../Touchable';
import {Countdown} from './Countdown';

const BadgeTime = ({timer}: {timer: Timer}): ReactElement => (
  <Countdown brief still={!useIsFocused()} timer={timer} style={{color: usePalette().onAccent}} />
);

/** Floats on the app bar, the one place where it can cover no control, and opens the sheet. */
export const TimerBadge = ({plain}: {plain?: boolean}): ReactElement => {
  const {t} = useWords();
  const colors = usePalette();
  const dispatch = useAppDispatch();
  const timers = useAppSelector((state) => state.timers.list);
  const [soonest] = bySoonest(timers);
  const label = useAppSelector((state) => soonest && selectTimerName(state, soonest));
  const id = useId();
  const open = (): void => void dispatch(sheetChanged('timers'));

  if (plain || !soonest)
    return (
      <IconAction
        icon="timer-outline"
        label={t('timers.title')}
        color={colors.onBar}
        onPress={open}
      />
    );
  return (
    <Touchable
      aria-label={t('timers.badge', {count: timers.length, label})}
      id={id}
      // eslint-disable-next-line no-restricted-syntax -- For browsers, where a name must hold the time that shows.
      aria-labelledby={Platform.select({web: `${id} ${id}-time`})}
      onPress={open}
      style={[styles.badge, {backgroundColor: colors.accent}]}
    >
      <Icon
        name={soonest.state === 'paused' ? 'pause' : 'timer-outline'}
        color={colors.onAccent}
        size={18}
      />
      <View id={`${id}-time`}>
        <BadgeTime timer={soonest} />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    gap: 4,
    paddingHorizontal: 12,
    borderRadius: 22,
    boxShadow: '0 2px 6px rgba(0, 0, 0, 0.35)',
  },
});
