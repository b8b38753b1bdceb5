import type {ReactElement} from 'react';

import {notifier} from '../../device/notifier';
import {isActive} from '../../domain/timers/timerList';
import {useWords} from '../../i18n/useWords';
import {useAppSelector} from '../../redux/hooks';
import {ActionButton} from '../ActionButton';
import {Notice} from '../Notice';

/** Shown while a timer is counting that the system would not announce. */
export const AlertsBanner = (): ReactElement | null => {
  const {t} = useWords();
  const alerts = useAppSelector(({timers}) =>
    timers.list.some(isActive) ? timers.systemAlerts : null,
  );
  if (alerts !== 'denied' && alerts !== 'failed') return null;

  const {openSettings} = notifier;
  return (
    <Notice
      icon="bell-off-outline"
      text={t('timers.onlyWhileOpen')}
      action={
        alerts === 'denied' &&
        openSettings && (
          <ActionButton look="text" label={t('timers.openSettings')} onPress={openSettings} />
        )
      }
    />
  );
};
