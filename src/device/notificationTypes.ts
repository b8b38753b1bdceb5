export interface TimerNotification {
  id: string;
  title: string;
  body: string;
  at: number;
  /** An alarm has the loud sound and the buttons. A nudge is a short, ordinary alert. */
  kind: 'alarm' | 'nudge';
}

/** What the system shows, in the app language. */
export interface AlertNames {
  alarm: string;
  nudge: string;
  dismiss: string;
  addMinute: string;
}

export type Answer = 'open' | 'dismiss' | 'addMinute';

export type Permission = 'granted' | 'unasked' | 'denied';

export interface Notifier {
  /** True where the app's own chime follows the media volume, which may be zero. */
  soundsInFront: boolean;
  permission: () => Promise<Permission>;
  askPermission: (names: AlertNames) => Promise<void>;
  /** Schedules `wanted` and cancels the rest. Of those already shown, it keeps what `keep` picks. */
  match: (
    wanted: TimerNotification[],
    keep: (id: string) => boolean,
    names: AlertNames,
  ) => Promise<void>;
  /** Also reports the answer that launched the app. */
  watchAnswers: (onAnswer: (id: string, answer: Answer) => void) => () => void;
  /** Null where there are no system settings to open. */
  openSettings: (() => void) | null;
}
