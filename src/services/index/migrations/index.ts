import notes from './001-notes';
import passages from './002-passages';
import names from './003-names';
import calendar from './004-calendar';
import spending from './005-spending';

/** A migration's place in this list is its number. A released one never changes: append. */
export const MIGRATIONS: readonly string[] = [notes, passages, names, calendar, spending];
