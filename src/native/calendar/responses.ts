import * as System from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { Notifications } from '@/types/notifications';

const ACTION_TASK = 'reminder-action';

type Responses = Pick<Notifications, 'onResponse' | 'tapped' | 'clearTapped'>;
type Respond = Parameters<Responses['onResponse']>[0];

/** Call it as the bundle loads: Android looks for the task before any screen exists. */
export function watchResponses(): Responses {
  const tapped = createStore<{ route: string | null }>(() => ({ route: null }));
  let handOver: ((respond: Respond) => void) | undefined;
  const responder = new Promise<Respond>((resolve) => (handOver = resolve));

  async function receive({ actionIdentifier: action, notification }: System.NotificationResponse) {
    const { identifier, content } = notification.request;
    System.clearLastNotificationResponse();
    if (action === System.DEFAULT_ACTION_IDENTIFIER) {
      // On Android any app can put such data in a launch intent, so only a screen's path will do.
      const route = content.data?.route;
      if (typeof route === 'string' && /^\/(?!\/)[\w/-]*$/.test(route)) tapped.setState({ route });
    }
    // On iOS the app's own delegate passes Done and Snooze on, with time to finish them.
    if (Platform.OS === 'android' && (action === 'done' || action === 'snooze')) {
      const respond = await responder;
      await respond({ action, notificationId: identifier });
    }
  }

  if (Platform.OS === 'android') {
    defineTask<System.NotificationTaskPayload>(ACTION_TASK, async ({ data }) => {
      if ('actionIdentifier' in data) await receive(data);
    });
    System.registerTaskAsync(ACTION_TASK).catch(console.warn);
  }
  System.addNotificationResponseReceivedListener(
    (response) => void receive(response).catch(console.warn),
  );
  const launchedBy = System.getLastNotificationResponse();
  if (launchedBy) receive(launchedBy).catch(console.warn);

  return {
    tapped,
    clearTapped: () => tapped.setState({ route: null }),
    onResponse: (respond) => handOver?.(respond),
  };
}
