import type { CalendarDevice } from '@/types/calendar';
import type { BaseStandIns } from '../base';
import { createNotifications } from './notifications';
import { createSystemCalendars } from './systemCalendars';

export const createCalendarStandIns = (base: BaseStandIns) =>
  ({
    notifications: createNotifications(base),
    systemCalendars: createSystemCalendars(base),
  }) satisfies CalendarDevice;
