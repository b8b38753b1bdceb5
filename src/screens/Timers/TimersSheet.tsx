import type {ReactElement} from 'react';

import {Sheet} from '../../components/Sheet';
import {AlertsBanner} from '../../components/timers/AlertsBanner';
import {SupportingText} from '../../components/Typography';
import {isActive} from '../../domain/timers/timerList';
import {useWords} from '../../i18n/useWords';
import {useAppSelector} from '../../redux/hooks';
import {CustomTimerForm} from './CustomTimerForm';
import {TimerRow} from './TimerRow';

export const TimersSheet = (): ReactElement => {
  const {t} = useWords();
  const timers = useAppSelector((state) => state.timers.list).filter(isActive);

  return (
    <Sheet title={t('timers.title')}>
      <AlertsBanner />
      {timers.length === 0 && (
        <SupportingText variant="bodyLarge">{t('timers.none')}</SupportingText>
      )}
      {timers.map((timer) => (
        <TimerRow key={timer.id} timer={timer} />
      ))}
      <CustomTimerForm />
    </Sheet>
  );
};
