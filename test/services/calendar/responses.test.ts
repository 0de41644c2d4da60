import { expect, it, vi } from 'vitest';
import { watchResponses } from '@/native/calendar/responses';
import { nextTurn } from '../../support/phone';

const system = vi.hoisted(() => ({ OS: '', last: null, listener: null, task: null }));

vi.mock('react-native', () => ({ Platform: system }));
vi.mock('expo-task-manager', () => ({ defineTask: (_name, task) => (system.task = task) }));
vi.mock('expo-notifications', () => ({
  DEFAULT_ACTION_IDENTIFIER: 'tap',
  registerTaskAsync: async () => null,
  addNotificationResponseReceivedListener: (listener) => (system.listener = listener),
  getLastNotificationResponse: () => system.last,
  clearLastNotificationResponse: () => (system.last = null),
}));

const response = (actionIdentifier, route = undefined) => ({
  actionIdentifier,
  notification: { request: { identifier: 'one', content: route ? { data: { route } } : {} } },
});

it('keeps Android’s task open until the services have started and answered', async () => {
  system.OS = 'android';
  const { onResponse } = watchResponses();
  const steps = [];
  const task = system.task({ data: response('snooze') }).then(() => steps.push('task ended'));
  await nextTurn();
  onResponse(async (pressed) => nextTurn().then(() => steps.push(pressed)));
  await task;
  expect(steps).toEqual([{ action: 'snooze', notificationId: 'one' }, 'task ended']);
});

it('holds the route of the tap that launched the app, and takes only a screen’s path', () => {
  Object.assign(system, { OS: 'ios', last: response('tap', '/note/a-1') });
  const { tapped } = watchResponses();
  for (const route of ['https://example.com', '//example', '/ask?text=remember'])
    system.listener(response('tap', route));
  expect([tapped.getState().route, system.last]).toEqual(['/note/a-1', null]);
});
