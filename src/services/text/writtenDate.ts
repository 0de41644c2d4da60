import { GB, strict } from 'chrono-node/en';
import { parseISO } from 'date-fns/parseISO';

const ISO_DAY = /^(?:\d{4}-\d\d-\d\d|20\d{6})$/;
const ISO_MOMENT =
  /^\d{4}-\d\d-\d\d[T ]\d\d(?::\d\d(?::\d\d(?:\.\d+)?)?)?(?: ?(?:Z|[+-]\d\d(?::?\d\d)?))?$/;
/** Only a date with dots has its day first everywhere. */
const DOTTED_DAY = /^\d\d?\.\d\d?\./;

function readsBothWays(text: string): boolean {
  const [, first = 0, second = 0] = /^(\d\d?)[/-](\d\d?)[/-]/.exec(text)?.map(Number) ?? [];
  return first !== second && Math.max(first, second) <= 12;
}

/**
 * A whole date as a program or a person writes it: `2027-03-10T14:03`, `10 Mar 2027 at 2:03 PM`.
 * Null if it lacks its year, does not exist or reads two ways. One with no time is at `usualHour`.
 */
export function readWrittenDate(text: string, usualHour: number): number | null {
  if (ISO_DAY.test(text)) return parseISO(text).setHours(usualHour) || null;
  if (ISO_MOMENT.test(text)) return parseISO(text.replace(/ (?=[Z+-])/, '')).getTime() || null;
  const [found] = (DOTTED_DAY.test(text) ? GB : strict).parse(text);
  if (found?.text !== text || found.end || readsBothWays(text)) return null;
  const { start } = found;
  if (!start.isCertain('year') || !start.isCertain('day')) return null;
  return start.isCertain('hour') ? start.date().getTime() : start.date().setHours(usualHour);
}
