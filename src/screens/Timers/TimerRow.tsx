import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Countdown} from '../../components/timers/Countdown';
import {TimerControls} from '../../components/timers/TimerControls';
import type {Timer} from '../../domain/timers/timer';
import {selectTimerName} from '../../redux/features/timers/selectors';
import {useAppSelector} from '../../redux/hooks';
import {layout} from '../../styles/layout';
import {usePalette} from '../../styles/themes';
import {StepLink} from './StepLink';

export const TimerRow = ({timer}: {timer: Timer}): ReactElement => {
  const colors = usePalette();
  const name = useAppSelector((state) => selectTimerName(state, timer));

  return (
    <Card testID="timer-row" style={styles.card}>
      <StepLink timer={timer} style={styles.link}>
        <View style={layout.fill}>
          <Text variant="bodyLarge">{name}</Text>
          <Countdown timer={timer} style={styles.time} />
        </View>
        {timer.stepRef && <Icon name="chevron-right" color={colors.onSurfaceVariant} />}
      </StepLink>
      <TimerControls timer={timer} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 4,
    paddingVertical: 8,
    paddingRight: 4,
  },
  link: {flexGrow: 1, flexBasis: 120, gap: 0},
  time: {fontSize: 22, lineHeight: 28},
});
