import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {Card} from '../../components/Card';
import {IconAction} from '../../components/IconAction';
import {Countdown} from '../../components/timers/Countdown';
import {pause, resume, type Timer} from '../../domain/timers/timer';
import {selectTimerName} from '../../redux/features/timers/selectors';
import {cancelWithUndo, changeTimer} from '../../redux/features/timers/thunks';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {layout} from '../../styles/layout';
import {usePalette} from '../../styles/themes';
import {AddMinuteButton} from './AddMinuteButton';

export const TimerRow = ({timer}: {timer: Timer}): ReactElement => {
  const {t} = useTranslation();
  const colors = usePalette();
  const dispatch = useAppDispatch();
  const name = useAppSelector((state) => selectTimerName(state, timer));
  const paused = timer.state === 'paused';

  return (
    <Card testID="timer-row" style={styles.card}>
      <View style={styles.words}>
        <Text variant="bodyLarge">{name}</Text>
        <Countdown timer={timer} style={styles.time} />
      </View>
      <View style={[layout.wrap, layout.shrink]}>
        <AddMinuteButton timer={timer} />
        <IconAction
          icon={paused ? 'play' : 'pause'}
          label={`${t(paused ? 'timers.resume' : 'timers.pause')}, ${name}`}
          color={colors.onPrimary}
          fill={colors.primary}
          onPress={() => dispatch(changeTimer(timer.id, paused ? resume : pause))}
        />
        <IconAction
          icon="close"
          label={`${t('common.cancel')}, ${name}`}
          onPress={() => dispatch(cancelWithUndo(timer))}
        />
      </View>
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
  words: {flexGrow: 1, flexBasis: 72},
  time: {fontSize: 22, lineHeight: 28},
});
