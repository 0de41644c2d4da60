import type { Index } from '@/types/queue';
import { LIST, list } from '../../index/lists';
import { TITLED_SORT } from '../english';
import { hasSubject, type Question } from '../question';

/** The notes that a question points at, newest first. */
export interface Scope {
  keys: number[];
  /**
   * - `preferred`: they lead, but another note may hold the answer.
   * - `only`: no other note counts.
   * - `meant`: a follow-up is about them, so they are read even if no word matches.
   * - `chosen`: both of those, for a note that the user picked.
   */
  hold: 'preferred' | 'only' | 'meant' | 'chosen';
}

export const isClosed = (scope: Scope | null) => scope?.hold === 'only' || scope?.hold === 'chosen';
export const isGiven = (scope: Scope | null) => scope?.hold === 'meant' || scope?.hold === 'chosen';

export async function scopeOfNotes(index: Index, ids: string[], hold: Scope['hold']) {
  const rows = await index.query<{ key: number }>(
    `SELECT key FROM notes WHERE id IN ${LIST} AND fault IS NULL ORDER BY created_at DESC`,
    [list(ids)],
  );
  return { keys: rows.map(({ key }) => key), hold };
}

/** Null when the question names no time and no kind. */
export async function scopeOfQuestion(index: Index, question: Question): Promise<Scope | null> {
  const { period, section, wantsLatest, isAboutNoting } = question;
  const isOfMeetings = section && section !== 'summary' && !hasSubject(question);
  const kinds = isOfMeetings ? ['meeting'] : question.kinds;
  const isOfAll = isAboutNoting && !hasSubject(question);
  if (!period && !wantsLatest && !isOfAll && kinds.length === 0) return null;

  async function select(ofKinds: string[]) {
    const [row] = await index.query<{ keys: string }>(
      `SELECT json_group_array(key) AS keys FROM (
         SELECT key FROM notes WHERE created_at >= ? AND created_at < ? AND fault IS NULL
         ${ofKinds.length > 0 ? `AND kind IN ${LIST}` : ''}
         ORDER BY title LIKE ? DESC, created_at DESC, key DESC LIMIT ${wantsLatest ? 1 : -1})`,
      [
        period?.start ?? Number.MIN_SAFE_INTEGER,
        period?.end ?? Number.MAX_SAFE_INTEGER,
        ...(ofKinds.length > 0 ? [list(ofKinds)] : []),
        `%${TITLED_SORT.exec(question.text)?.[0] ?? ''}%`,
      ],
    );
    return JSON.parse(row?.keys ?? '[]') as number[];
  }

  const keys = await select(kinds);
  // With no notes written yet, the meeting itself is read.
  const isOneMeant = section && kinds.includes('meeting') && (period || wantsLatest);
  if (isOneMeant && !hasSubject(question) && keys.length > 0) return { keys, hold: 'chosen' };
  // Yesterday's meeting may have been typed up as a plain note.
  const isTypedUp = keys.length === 0 && period && kinds.includes('meeting');
  return {
    keys: isTypedUp ? await select(['note']) : keys,
    hold: period && (isAboutNoting || isOfMeetings) ? 'only' : 'preferred',
  };
}
