import { millisecondsInMinute } from 'date-fns/constants';
import { groupBy } from 'es-toolkit/array';
import { useIsFocused } from 'expo-router';
import { useEffect, useReducer } from 'react';
import { dayOf } from '@/services/calendar/occurrences';
import { spanOf } from '@/services/english/periods';
import { useServices } from './context';
import { useLive } from './live';

export type CalendarView = 'week' | 'month';

/** The time now. The screen in view draws again as each minute turns. */
export function useMinute(): number {
  const { clock } = useServices().device;
  const isFocused = useIsFocused();
  const [ticks, tick] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    if (isFocused)
      return clock.after(millisecondsInMinute - (clock.now() % millisecondsInMinute), tick);
  }, [clock, isFocused, ticks]);
  return clock.now();
}

/** The whole weeks that a view shows around `day`, and what falls on each of their days. */
export function useCalendarDays(view: CalendarView, day: number) {
  const { start, end } = spanOf(view, day);
  const span = { start: spanOf('week', start).start, end: spanOf('week', end - 1).end };
  const query = useLive(['calendarDays', span], async ({ calendar }) =>
    groupBy(await calendar.between(span), ({ at }) => dayOf(at)),
  );
  return { span, query };
}
