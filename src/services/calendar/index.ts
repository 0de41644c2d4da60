import type { Span } from '@/types/calendar';
import type { Core } from '../core';
import { onComingToFront } from '../lifecycle';
import type { Meetings } from '../meetings';
import { coalesce } from '../serial';
import { createActionReminders } from './actionReminders';
import { createAgenda } from './agenda';
import { createCalendarCommand } from './command';
import { createMirror } from './mirror';
import { isReminderNote } from './reminderFile';
import { createReminders } from './reminders';
import { occurrencesIn, reminderIndexer } from './reminderTable';
import { createSchedule } from './schedule';

export type Calendar = ReturnType<typeof createCalendar>;

export function createCalendar(core: Core, { meetings }: { meetings: Meetings }) {
  const { device, folder, index, notes } = core;
  const schedule = createSchedule(core);
  const mirror = createMirror(core);
  const reminders = createReminders(core, schedule);

  const mend = coalesce(async () => {
    await folder.scanned();
    // An index that could not be filled says nothing about which reminders exist.
    if (folder.state.getState().problem && (await notes.count()) === 0) return;
    await Promise.all([schedule.mend(), mirror.mend()]);
  });
  const mendSoon = () => core.inBackground(mend());

  core.addIndexer(reminderIndexer);
  core.afterLaunch(mend);
  onComingToFront(device.lifecycle, mendSoon);
  index.emptied.subscribe(mendSoon);
  notes.changed.subscribe(
    ({ saved, removed }) => [...saved, ...removed].some(isReminderNote) && mendSoon(),
  );
  device.notifications.onResponse(reminders.respond);
  core.wipeSteps.push(schedule.clear, mirror.turnOff);

  return {
    ...reminders,
    ...createActionReminders(core, meetings, reminders),
    mirror,
    command: createCalendarCommand(core, reminders, schedule),
    agenda: createAgenda(core),
    between: (span: Span) => occurrencesIn(index, span),
    obstacle: schedule.obstacle,

    /** Asks for notifications, or opens the settings where only they can grant what is missing. */
    async removeObstacle() {
      const { notifications, permissions } = device;
      if ((await schedule.obstacle()) === 'exactAlarms') return notifications.openExactSettings();
      const wasRefused = (await permissions.check('notifications')) === 'denied';
      const isRefused = (await permissions.request('notifications')) === 'denied';
      return wasRefused && isRefused ? permissions.openSettings() : mend();
    },
  };
}
