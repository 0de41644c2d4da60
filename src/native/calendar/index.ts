import type { CalendarDevice } from '@/types/calendar';
import type { BaseDevice } from '@/types/device';
import { createNotifications } from './notifications';
import { systemCalendars } from './systemCalendars';

export const createCalendarDevice = ({ clock }: BaseDevice): CalendarDevice => ({
  notifications: createNotifications(clock),
  systemCalendars,
});
