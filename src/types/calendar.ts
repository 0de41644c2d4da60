import type { Notifications } from './notifications';

export const REPEATS = ['none', 'daily', 'weekly', 'monthly'] as const;

export type Repeat = (typeof REPEATS)[number];

/** From `start` up to, but not including, `end`. */
export interface Span {
  start: number;
  end: number;
}

/** What the user chooses for a reminder or an event. */
export interface ReminderInput {
  title: string;
  type: 'reminder' | 'event';
  /** The first occurrence. */
  dueAt: number;
  repeat: Repeat;
}

export interface Reminder extends ReminderInput {
  noteId: string;
  /** No occurrence is left to do. */
  isDone: boolean;
  /** The days, as `2027-03-12`, on which a repeating reminder was done. */
  doneOn: string[];
  snooze: { day: string; until: number } | null;
}

export interface Occurrence {
  reminder: Reminder;
  at: number;
  state: 'pending' | 'done' | 'snoozed';
  snoozedUntil: number | null;
}

export interface MirroredEvent extends Span {
  title: string;
  repeat: Repeat;
}

/** The phone's calendars. Every call throws without the permission. */
export interface SystemCalendars {
  create(name: string, color: string): Promise<string>;
  exists(calendarId: string): Promise<boolean>;
  /** Its events go with it. */
  remove(calendarId: string): Promise<void>;
  addEvent(calendarId: string, event: MirroredEvent): Promise<string>;
  /** Removes every repeat of it. An absent event is no error. */
  removeEvent(eventId: string): Promise<void>;
}

export interface CalendarDevice {
  notifications: Notifications;
  systemCalendars: SystemCalendars;
}
