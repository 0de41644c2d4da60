import { minBy } from 'es-toolkit/array';
import type { Host, Keep } from './host';

interface Timer {
  dueAt: number;
  run(): void;
}

export function createClock({ realTime, setTimer }: Host, keep: Keep) {
  const shift = keep('clock', { ms: 0, setByHand: 0 });
  const timers = new Set<Timer>();
  let cancelAlarm: (() => void) | undefined;

  const now = () => realTime() + shift.getState().ms;
  const nextDue = () => minBy([...timers], ({ dueAt }) => dueAt)?.dueAt ?? Infinity;

  function setAlarm() {
    cancelAlarm?.();
    // Browsers fire at once a timer that is longer than 24 days.
    if (timers.size > 0) cancelAlarm = setTimer(fireDue, Math.min(nextDue() - now(), 2 ** 30));
  }

  function fireDue() {
    for (const timer of [...timers].sort((a, b) => a.dueAt - b.dueAt)) {
      if (timer.dueAt <= now() && timers.delete(timer)) timer.run();
    }
    setAlarm();
  }

  return {
    now,
    nextDue,
    uptime: () => now() - shift.getState().setByHand,
    /** How far the clock has been moved. */
    shift,
    after(ms: number, run: () => void) {
      const timer = { dueAt: now() + ms, run };
      timers.add(timer);
      setAlarm();
      return () => void timers.delete(timer);
    },
    /** Lets time pass in one leap; timers that fall due fire once. */
    pass(ms: number) {
      shift.setState((state) => ({ ms: state.ms + ms }));
      fireDue();
    },
    /** Changes the date as a user would in Settings: no time passes for timers. */
    set(time: number) {
      const change = time - now();
      for (const timer of timers) timer.dueAt += change;
      shift.setState(({ ms, setByHand }) => ({ ms: ms + change, setByHand: setByHand + change }));
    },
  };
}
