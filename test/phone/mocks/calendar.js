import { jest } from '@jest/globals';

jest.mock('expo-notifications', () => {
  const granted = async () => ({ granted: true, status: 'granted', canAskAgain: true });
  return {
    DEFAULT_ACTION_IDENTIFIER: 'expo.modules.notifications.actions.DEFAULT',
    AndroidImportance: { DEFAULT: 5, HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    getPermissionsAsync: jest.fn(granted),
    requestPermissionsAsync: granted,
    setNotificationHandler() {},
    addNotificationResponseReceivedListener() {},
    getLastNotificationResponse: () => null,
    getAllScheduledNotificationsAsync: async () => [],
    getPresentedNotificationsAsync: async () => [],
    async registerTaskAsync() {},
    async setNotificationCategoryAsync() {},
    async setNotificationChannelAsync() {},
    async scheduleNotificationAsync() {},
    async cancelScheduledNotificationAsync() {},
    async dismissNotificationAsync() {},
  };
});

jest.mock('expo-task-manager', () => ({ defineTask() {} }));

jest.mock('expo-calendar', () => {
  const denied = async () => ({ granted: false, status: 'denied', canAskAgain: false });
  return { getCalendarPermissions: denied, requestCalendarPermissions: denied };
});
jest.mock('expo-calendar/legacy', () => ({}));
