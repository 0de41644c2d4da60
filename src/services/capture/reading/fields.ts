import type { FieldChanges, Note } from '@/types/note';

/** Front matter that has a note read. `parts` are picture paths, or what to read of its file. */
export const toBeRead = (parts: string[], workingTitle?: string): FieldChanges =>
  parts.length > 0 ? { status: 'processing', unread: parts, workingTitle } : {};

export const NOTHING_TO_READ: FieldChanges = {
  status: undefined,
  problem: undefined,
  unread: undefined,
  workingTitle: undefined,
};

export const isCapture = ({ kind }: Pick<Note, 'kind'>) =>
  kind === 'screenshot' || kind === 'saved';

export const unreadOf = ({ fields: { unread } }: Note): string[] =>
  Array.isArray(unread) ? unread.map(String) : [];
