import type { Notifications } from './notifications';

export interface CalendarDevice {
  notifications: Notifications;
}
