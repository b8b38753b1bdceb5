import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {pause, resume, type Timer} from '../../domain/timers/timer';
import {useWords} from '../../i18n/useWords';
import {selectTimerName} from '../../redux/features/timers/selectors';
import {cancelWithUndo, changeTimer} from '../../redux/features/timers/thunks';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {layout} from '../../styles/layout';
import {usePalette} from '../../styles/themes';
import {IconAction} from '../IconAction';
import {AddMinuteButton} from './AddMinuteButton';

export const TimerControls = ({timer}: {timer: Timer}): ReactElement => {
  const {t} = useWords();
  const colors = usePalette();
  const dispatch = useAppDispatch();
  const name = useAppSelector((state) => selectTimerName(state, timer));
  const paused = timer.state === 'paused';

  return (
    <View style={[layout.wrap, layout.shrink, styles.controls]}>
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
  );
};

const styles = StyleSheet.create({
  controls: {gap: 4},
});
