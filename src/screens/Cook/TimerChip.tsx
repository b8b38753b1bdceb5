import {type ReactElement, useState} from 'react';

import {TimerControls} from '../../components/timers/TimerControls';
import type {StepTimer} from '../../domain/steps/stepTimers';
import {nudgesFor} from '../../domain/timers/nudges';
import type {StepRef} from '../../domain/timers/timer';
import {timerOfChip} from '../../domain/timers/timerList';
import {lengthOfTime} from '../../i18n/phrases';
import {useWords} from '../../i18n/useWords';
import {selectChipLabel, startChipTimer} from '../../redux/features/timers/chips';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {usePalette} from '../../styles/themes';
import {TimerPill} from './TimerPill';

interface Props {
  stated: StepTimer;
  stepRef: StepRef;
  big: boolean;
}

/** Starts a step's timer, then counts it down and opens its controls. Once it ends, the alarm has it. */
export const TimerChip = ({stated, stepRef, big}: Props): ReactElement | null => {
  const {t} = useWords();
  const colors = usePalette();
  const dispatch = useAppDispatch();
  const timer = useAppSelector((state) => timerOfChip(state.timers.list, stepRef));
  const label = useAppSelector((state) => selectChipLabel(state, stepRef));
  const [openId, setOpenId] = useState<string | null>(null);
  const pill = {testID: 'timer-chip', name: label, big};

  if (!timer) {
    const length = lengthOfTime(t, stated.seconds);
    const request = {totalSec: stated.seconds, nudges: nudgesFor(stated), stepRef};
    return (
      <TimerPill
        key="start"
        {...pill}
        time={length}
        icon="play"
        tone={{fill: colors.accent, ink: colors.onAccent}}
        aria-label={t('cook.startTimer', {label, length})}
        onPress={() => dispatch(startChipTimer(request))}
      />
    );
  }
  if (timer.state === 'done') return null;

  const open = openId === timer.id;
  return (
    <>
      <TimerPill
        {...pill}
        time={timer}
        tone={{fill: colors.primary, ink: colors.onPrimary}}
        aria-expanded={open}
        onPress={() => setOpenId(open ? null : timer.id)}
      />
      {open && <TimerControls timer={timer} />}
    </>
  );
};
