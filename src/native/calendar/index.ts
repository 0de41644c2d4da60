import { dismissNotificationAsync, scheduleNotificationAsync } from 'expo-notifications';
import type { CalendarDevice } from '@/types/calendar';
import type { BaseDevice } from '@/types/device';

export const createCalendarDevice = (_base: BaseDevice): CalendarDevice => ({
  notifications: {
    async showNow({ id, title, body, route }) {
      const content = { title, body, data: { route } };
      await scheduleNotificationAsync({ identifier: id, content, trigger: null });
    },
    dismiss: dismissNotificationAsync,
  },
});
