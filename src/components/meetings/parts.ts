import type { Player } from '@/services/playback/player';
import type { Meeting } from '@/types/meeting';
import type { Note } from '@/types/note';

/** What the parts of Meeting Detail share. Sheets see no context, so it travels as props. */
export interface MeetingProps {
  note: Note;
  meeting: Meeting;
}

export interface PlayingProps extends MeetingProps {
  player: Player;
}

export const TABS = ['summary', 'keyPoints', 'decisions', 'actions', 'transcript'] as const;

export type Tab = (typeof TABS)[number];
