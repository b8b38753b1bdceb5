import {type ReactElement, useEffect} from 'react';

import {prepareAlarm} from '../../device/alarm';
import {useAppSelector} from '../../redux/hooks';
import {AlarmCards} from './AlarmCards';
import {TimersSheet} from './TimersSheet';
import {useNotificationTaps} from './useNotificationTaps';
import {useRinging} from './useRinging';
import {useTimerClock} from './useTimerClock';

/** Lies over every screen: it watches the timers, rings them and holds their sheet. */
export const TimersLayer = (): ReactElement => {
  useTimerClock();
  useRinging();
  useNotificationTaps();
  const sheetOpen = useAppSelector((state) => state.timers.sheetOpen);

  useEffect(() => {
    // If this fails, ringing makes its own attempt.
    prepareAlarm().catch(() => undefined);
  }, []);

  return (
    <>
      {sheetOpen && <TimersSheet />}
      <AlarmCards />
    </>
  );
};
