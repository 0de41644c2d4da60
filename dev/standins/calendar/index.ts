import type { CalendarDevice } from '@/types/calendar';
import type { Notice } from '@/types/notifications';
import type { BaseStandIns } from '../base';

export function createCalendarStandIns({ keep, permissions }: BaseStandIns) {
  const shown = keep<Notice[]>('shownNotices', []);
  const others = (id: string) => shown.getState().filter((notice) => notice.id !== id);
  const notifications = {
    shown,
    async showNow(notice: Notice) {
      if ((await permissions.check('notifications')) !== 'granted') return;
      shown.setState([...others(notice.id), notice], true);
    },
    dismiss: async (id: string) => shown.setState(others(id), true),
  };
  return { notifications } satisfies CalendarDevice;
}
