import { partition } from 'es-toolkit/array';
import type { Alarm, AlarmResponse, Notice, Notifications } from '@/types/notifications';
import type { BaseStandIns } from '../base';

/** As on iOS, the rest are dropped without a word. */
const MAX_WAITING = 64;

export function createNotifications({ keep, clock, permissions }: BaseStandIns) {
  const shown = keep<(Notice | Alarm)[]>('shownNotices', []);
  const waiting = keep<Alarm[]>('waitingAlarms', []);
  const exactAlarms = keep('exactAlarms', { areAllowed: true });
  const tapped = keep<{ route: string | null }>('tappedNotice', { route: null });
  let respond: ((response: AlarmResponse) => Promise<unknown>) | undefined;
  let cancelTimer: (() => void) | undefined;

  const without = <Item extends Notice>(items: Item[], id: string) =>
    items.filter((item) => item.id !== id);
  const dismiss = async (id: string) => shown.setState(without(shown.getState(), id), true);

  function show(notice: Notice) {
    if (permissions.states.getState().notifications !== 'granted') return;
    shown.setState([...without(shown.getState(), notice.id), notice], true);
  }

  function wait(alarms: Alarm[]) {
    const inOrder = [...alarms].sort((a, b) => a.at - b.at);
    const [due, later] = partition(inOrder, ({ at }) => at <= clock.now());
    waiting.setState(later.slice(0, MAX_WAITING), true);
    due.forEach(show);
    cancelTimer?.();
    cancelTimer = later[0] && clock.after(later[0].at - clock.now(), ringDue);
  }

  const ringDue = () => wait(waiting.getState());
  clock.shift.subscribe(ringDue);
  ringDue();

  const notifications: Notifications = {
    showNow: async (notice) => show(notice),
    shownIds: async () => shown.getState().map(({ id }) => id),
    dismiss,
    schedule: async (alarm) => wait([...without(waiting.getState(), alarm.id), alarm]),
    scheduledIds: async () => waiting.getState().map(({ id }) => id),
    cancel: async (id) => wait(without(waiting.getState(), id)),
    areExact: async () => exactAlarms.getState().areAllowed,
    openExactSettings: permissions.openSettings,
    onResponse: (handler) => void (respond = handler),
    tapped,
    clearTapped: () => tapped.setState({ route: null }),
  };

  return {
    ...notifications,
    shown,
    waiting,
    exactAlarms,
    /** As on Android, the notification stays until the app takes it away. */
    press: async (response: AlarmResponse) => void (await respond?.(response)),
    async tap({ id, route }: Notice) {
      await dismiss(id);
      tapped.setState({ route });
    },
  };
}
