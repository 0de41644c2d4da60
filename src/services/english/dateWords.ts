const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];

export const FULL_WEEKDAY = '(?:sun|mon|tues|wednes|thurs|fri|satur)day';
export const WEEKDAY = `(?:${FULL_WEEKDAY}|tues|thurs?|${WEEKDAYS.join('|')})`;
export const MONTH = `(?:january|february|march|april|june|july|august|september|october|november|december|sept|${MONTHS.join('|')})`;
/** `4` or `4th`. */
export const DAY = String.raw`\d\d?(?:st|nd|rd|th)?`;

const placeIn =
  (names: string[]) =>
  (name = '') =>
    names.indexOf(name.slice(0, 3).toLowerCase());

/** As `Date` counts them: Sunday and January are 0. */
export const weekdayNumber = placeIn(WEEKDAYS);
export const monthNumber = placeIn(MONTHS);
