// These functions work by id and can delete a whole series in one call; the object API cannot.
import * as System from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import type { SystemCalendars } from '@/types/calendar';

/** iOS hides local calendars once an account syncs, so there ours joins the default account. */
const placeFor = async (name: string): Promise<Partial<System.Calendar>> =>
  Platform.OS === 'ios'
    ? {
        entityType: System.EntityTypes.EVENT,
        sourceId: (await System.getDefaultCalendarAsync()).source.id,
      }
    : {
        name,
        source: { name, type: 'LOCAL', isLocalAccount: true },
        ownerAccount: name,
        accessLevel: System.CalendarAccessLevel.OWNER,
        isVisible: true,
        isSynced: true,
      };

export const systemCalendars: SystemCalendars = {
  create: async (title, color) =>
    System.createCalendarAsync({ title, color, ...(await placeFor(title)) }),
  exists: async (calendarId) =>
    (await System.getCalendarsAsync(System.EntityTypes.EVENT)).some(({ id }) => id === calendarId),
  remove: System.deleteCalendarAsync,

  addEvent(calendarId, { title, start, end, repeat }) {
    const { DAILY: daily, WEEKLY: weekly, MONTHLY: monthly } = System.Frequency;
    return System.createEventAsync(calendarId, {
      title,
      startDate: new Date(start),
      endDate: new Date(end),
      ...(repeat !== 'none' && {
        recurrenceRule: { frequency: { daily, weekly, monthly }[repeat] },
      }),
    });
  },
  removeEvent: (eventId) => System.deleteEventAsync(eventId, { futureEvents: true }),
};
