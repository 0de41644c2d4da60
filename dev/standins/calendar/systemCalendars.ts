import { mapValues, omit } from 'es-toolkit/object';
import type { MirroredEvent, SystemCalendars } from '@/types/calendar';
import type { BaseStandIns } from '../base';

export function createSystemCalendars({ keep, permissions, newId }: BaseStandIns) {
  /** Events by calendar and id. */
  const calendars = keep<Record<string, Record<string, MirroredEvent>>>('systemCalendars', {});

  async function open() {
    if ((await permissions.check('calendar')) !== 'granted')
      throw new Error('No calendar permission');
    return calendars.getState();
  }

  const systemCalendars: SystemCalendars = {
    async create() {
      const calendarId = newId();
      calendars.setState({ ...(await open()), [calendarId]: {} });
      return calendarId;
    },
    exists: async (calendarId) => calendarId in (await open()),
    remove: async (calendarId) => calendars.setState(omit(await open(), [calendarId]), true),
    async addEvent(calendarId, event) {
      const events = (await open())[calendarId];
      if (!events) throw new Error('No such calendar');
      const eventId = newId();
      calendars.setState({ [calendarId]: { ...events, [eventId]: event } });
      return eventId;
    },
    removeEvent: async (eventId) =>
      calendars.setState(mapValues(await open(), (events) => omit(events, [eventId]))),
  };
  return { ...systemCalendars, calendars };
}
