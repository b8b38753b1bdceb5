import {t} from 'i18next';

import {prepareAlarm, ringAlarm} from '../../../device/alarm';
import {notifier} from '../../../device/notifier';
import {announce, stopAnnouncing} from '../../../device/speech';
import {ALERTING_MS, timerIdOf} from '../../../domain/timers/alerts';
import type {Timer} from '../../../domain/timers/timer';
import {nextMoment} from '../../../domain/timers/timerList';
import {follow, onceOpen, type Service} from '../../services';
import type {RootState} from '../../store';
import {selectCooksUnderWay} from '../cooks/selectors';
import {syncNotifications} from './notifications';
import {selectAlertsInApp, selectTimerName} from './selectors';
import {answerNotification, settleTimers} from './thunks';

/** The wall clock is read this often, since a timeout drifts from it when the device sleeps. */
const LONGEST_NAP_MS = 1000;
const ANNOUNCE_EVERY_MS = 9000;

const selectRinging = (state: RootState): Timer[] =>
  selectAlertsInApp(state) ? state.timers.list.filter(({ringing}) => ringing) : [];

const clock = follow(
  (state) => ({
    moment: selectAlertsInApp(state) ? nextMoment(state.timers.list) : Infinity,
    inFrontSince: state.app.inFrontSince,
  }),
  ({moment}, {dispatch}) => {
    if (moment === Infinity) return undefined;
    let timeout: ReturnType<typeof setTimeout>;
    const watch = (): void => {
      const left = moment - Date.now();
      if (left <= 0) dispatch(settleTimers());
      else timeout = setTimeout(watch, Math.min(left, LONGEST_NAP_MS));
    };
    watch();
    return () => clearTimeout(timeout);
  },
);

// The language and the number of dishes are in the notifications' words.
const notifications = follow(
  (state) => [
    state.timers.list,
    state.app.inFrontSince,
    state.settings.language,
    selectCooksUnderWay(state).length,
  ],
  (_, {dispatch}) => void dispatch(syncNotifications()),
);

// If this fails, ringing makes its own attempt.
const chimeLoading = follow(
  (state) => state.timers.list.length > 0,
  (needed) => void (needed && prepareAlarm().catch(() => undefined)),
);

const chime = follow(
  (state) => selectRinging(state).length > 0,
  (ringing, {dispatch}) => {
    if (!ringing) return undefined;
    const stop = ringAlarm();
    // Where notifications sound in front too, they must not run out.
    const renewal = setInterval(() => void dispatch(syncNotifications()), ALERTING_MS / 2);
    return () => {
      clearInterval(renewal);
      stop();
    };
  },
);

const announcer = follow(selectRinging, (ringing, {getState}) => {
  if (ringing.length === 0) return undefined;
  const sayNames = (): void => {
    const {language, speechRate} = getState().settings;
    void announce(
      {
        language,
        rate: speechRate,
        textIn: (lng) =>
          t('timers.announcement', {
            lng,
            label: ringing.map((timer) => selectTimerName(getState(), timer, lng)).join(', '),
          }),
      },
      {repeats: true},
    );
  };
  sayNames();
  const interval = setInterval(sayNames, ANNOUNCE_EVERY_MS);
  return () => {
    clearInterval(interval);
    stopAnnouncing();
  };
});

const answers = onceOpen(({dispatch}) =>
  notifier.watchAnswers((id, how) => dispatch(answerNotification(timerIdOf(id), how))),
);

export const timerServices: Service[] = [
  answers,
  notifications,
  clock,
  chimeLoading,
  chime,
  announcer,
];
