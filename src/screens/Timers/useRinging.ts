import i18next from 'i18next';
import {useEffect} from 'react';
import {shallowEqual} from 'react-redux';

import {ringAlarm} from '../../device/alarm';
import {announce, stopAnnouncing} from '../../device/speech';
import {useAppSelector, useAppStore} from '../../redux/hooks';

const ANNOUNCE_EVERY_MS = 9000;

/** Rings, vibrates and says the names of ended timers until they are dismissed. */
export const useRinging = (): void => {
  const store = useAppStore();
  const labels = useAppSelector(
    ({timers}) =>
      timers.list.filter(({id}) => timers.ringingIds.includes(id)).map(({label}) => label),
    shallowEqual,
  );
  const ringing = labels.length > 0;

  useEffect(() => (ringing ? ringAlarm() : undefined), [ringing]);

  useEffect(() => {
    if (labels.length === 0) return undefined;
    const sayNames = (): void => {
      const {language, speechRate} = store.getState().settings;
      void announce({
        language,
        rate: speechRate,
        textIn: (lng) => i18next.t('timers.announcement', {lng, label: labels.join(', ')}),
      });
    };
    sayNames();
    const interval = setInterval(sayNames, ANNOUNCE_EVERY_MS);
    return () => {
      clearInterval(interval);
      stopAnnouncing();
    };
  }, [labels, store]);
};
