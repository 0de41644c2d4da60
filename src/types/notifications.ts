import type { Watchable } from './signal';

export interface Notice {
  /** A notice replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** The screen that tapping it opens. */
  route: string;
}

/** A reminder's notice. It offers Done and Snooze. */
export interface Alarm extends Notice {
  at: number;
}

export const ALARM_ACTIONS = { done: 'Done', snooze: 'Snooze' } as const;

export interface AlarmResponse {
  action: keyof typeof ALARM_ACTIONS;
  notificationId: string;
}

export interface Notifications {
  /** Without the permission it does nothing. */
  showNow(notice: Notice): Promise<void>;
  shownIds(): Promise<string[]>;
  dismiss(id: string): Promise<void>;

  /** One whose time has come is shown at once. */
  schedule(alarm: Alarm): Promise<void>;
  scheduledIds(): Promise<string[]>;
  cancel(id: string): Promise<void>;

  /** False while Android may put alarms off to save power. */
  areExact(): Promise<boolean>;
  openExactSettings(): Promise<void>;

  /** The phone keeps the app running until `respond` ends. One press may arrive twice. */
  onResponse(respond: (response: AlarmResponse) => Promise<unknown>): void;
  /** The route of a tapped notification, held until a screen can open it. */
  tapped: Watchable<{ route: string | null }>;
  clearTapped(): void;
}
