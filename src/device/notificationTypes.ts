/** Where a tapped notification leads. */
export interface StepLink {
  recipeId: string;
  step: number;
}

export interface TimerNotification {
  id: string;
  title: string;
  body: string;
  endsAt: number;
  link: StepLink | null;
}

export type Permission = 'granted' | 'unasked' | 'denied';

export interface Notifier {
  permission: () => Promise<Permission>;
  askPermission: (channelName: string) => Promise<void>;
  /** Schedules `wanted`, leaves those of `endedIds` alone, and removes every other. */
  match: (wanted: TimerNotification[], endedIds: string[], channelName: string) => Promise<void>;
  /** Also reports the tap that launched the app. */
  watchTaps: (onTap: (link: StepLink | null) => void) => () => void;
  /** Null where there are no system settings to open. */
  openSettings: (() => void) | null;
}
