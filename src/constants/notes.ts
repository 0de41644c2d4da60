import type { NoteKind } from '@/types/note';
import { fonts } from './theme';

export interface KindFilter {
  label: string;
  kinds?: readonly NoteKind[];
  /** How such notes come to be, for when there are none. */
  hint: string;
}

export const ALL_KINDS: KindFilter = { label: 'All', hint: 'Tap + to write your first one.' };

export const KIND_FILTERS: readonly KindFilter[] = [
  ALL_KINDS,
  { label: 'Notes', kinds: ['note', 'fact'], hint: 'Tap + to write one.' },
  { label: 'Meetings', kinds: ['meeting'], hint: 'Tap Listen on Home to record one.' },
  { label: 'Saved', kinds: ['saved'], hint: 'Share a link, picture or file from another app.' },
  { label: 'Screenshots', kinds: ['screenshot'], hint: 'Turn on screenshot saving in Settings.' },
  { label: 'Reminders', kinds: ['reminder', 'event'], hint: 'Add one in Calendar, or tell Ask.' },
  { label: 'Purchases', kinds: ['purchase'], hint: 'Add one in Spending.' },
];

/** A note's text is set looser than the rest of the app, since it is read at length. */
export const NOTE_TEXT = { lineHeight: 24 } as const;
export const CODE_TEXT = { fontFamily: fonts.mono, fontSize: 13 } as const;

export const TABLE_COLUMN = { perCharacter: 8, narrowest: 72, widest: 220 } as const;
export const PROPERTY_NAME_WIDTH = 96;
