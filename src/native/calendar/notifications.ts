import { once } from 'es-toolkit/function';
import * as System from 'expo-notifications';
import { Platform } from 'react-native';
import { ALARM_ACTIONS, type Notice, type Notifications } from '@/types/notifications';
import type { Clock } from '@/types/system';
import { exactAlarms } from '../../../modules/alarms';
import { watchResponses } from './responses';

/** The category, and on Android the channel, of a reminder's notification. */
const REMINDER = 'reminder';
const UPDATES = 'updates';
/** iOS refuses, and Android drops, a date that passes before the call arrives. */
const TOO_SOON_MS = 1500;

const prepare = once(async () => {
  await System.setNotificationCategoryAsync(
    REMINDER,
    Object.entries(ALARM_ACTIONS).map(([identifier, buttonTitle]) => ({
      identifier,
      buttonTitle,
      options: { opensAppToForeground: false },
    })),
  );
  if (Platform.OS !== 'android') return;
  const { HIGH, DEFAULT } = System.AndroidImportance;
  await System.setNotificationChannelAsync(REMINDER, {
    name: 'Reminders and events',
    importance: HIGH,
  });
  await System.setNotificationChannelAsync(UPDATES, { name: 'Updates', importance: DEFAULT });
});

const atOnce = (channelId: string) => (Platform.OS === 'android' ? { channelId } : null);
const contentOf = ({ title, body, route }: Notice) => ({ title, body, data: { route } });

export function createNotifications(clock: Clock): Notifications {
  // Without a handler, nothing shows while the app is in front.
  System.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    ...exactAlarms,
    ...watchResponses(),

    async showNow(notice) {
      if (!(await System.getPermissionsAsync()).granted) return;
      await prepare();
      await System.scheduleNotificationAsync({
        identifier: notice.id,
        content: contentOf(notice),
        trigger: atOnce(UPDATES),
      });
    },
    shownIds: async () =>
      (await System.getPresentedNotificationsAsync()).map(({ request }) => request.identifier),
    dismiss: System.dismissNotificationAsync,

    async schedule(alarm) {
      await prepare();
      const isDue = alarm.at - clock.now() < TOO_SOON_MS;
      if (isDue) await System.cancelScheduledNotificationAsync(alarm.id);
      await System.scheduleNotificationAsync({
        identifier: alarm.id,
        content: { ...contentOf(alarm), sound: true, categoryIdentifier: REMINDER },
        trigger: isDue
          ? atOnce(REMINDER)
          : { type: System.SchedulableTriggerInputTypes.DATE, date: alarm.at, channelId: REMINDER },
      });
    },
    scheduledIds: async () =>
      (await System.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
    cancel: System.cancelScheduledNotificationAsync,
  };
}
