import { uniq } from 'es-toolkit/array';
import type { NoteSummary } from '@/types/note';
import type { Core } from '../core';
import { spanOf } from '../english/periods';
import type { Meetings } from '../meetings';
import type { Names } from '../names';

const SUGGESTIONS = 4;
const RECENT_NOTES = 12;
const LONGEST_TITLE = 36;
/** "The spare key is with Tom". */
const STATEMENT =
  /^(the|my|our) ([^.,]{2,28}?) (is|are) (?:(with|in|at|on|under|behind) (?!\d|\w+day))?/i;

function questionAbout({ title, snippet, kind }: NoteSummary): string[] {
  const [, owner, thing, verb, place] = STATEMENT.exec(title) ?? [];
  if (owner) return [`${place ? 'Where' : 'What'} ${verb} ${owner.toLowerCase()} ${thing}?`];
  const isTopic =
    kind !== 'fact' && snippet && title.length <= LONGEST_TITLE && /\p{L}/u.test(title);
  return isTopic ? [`What did I note about “${title}”?`] : [];
}

/** Questions that the user's own notes can answer, of as many sorts as there are. */
export function createSuggest(
  { notes, index, device }: Core,
  { meetings, names }: { meetings: Meetings; names: Names },
) {
  async function aboutMeeting() {
    const [latest] = await notes.list({ kinds: ['meeting'], limit: 1 });
    const note = latest && latest.status === 'ready' ? await notes.get(latest.id) : null;
    if (!note || meetings.read(note).decisions.length === 0) return [];
    return [`What did we decide in “${note.title}”?`];
  }

  async function aboutHub() {
    const [hub] = await names.hubs(1);
    return hub ? [`What do I know about ${hub.name}?`] : [];
  }

  async function aboutLastWeek() {
    const { start, end } = spanOf('week', device.clock.now(), -1);
    const dated =
      'SELECT 1 FROM notes WHERE created_at >= ? AND created_at < ? AND fault IS NULL LIMIT 1';
    return (await index.query(dated, [start, end])).map(() => 'What did I note last week?');
  }

  async function aboutOne(noteId: string) {
    const [note, named] = await Promise.all([notes.get(noteId), names.ofNote(noteId)]);
    const meeting = note?.kind === 'meeting' ? meetings.read(note) : null;
    return [
      ...(meeting?.decisions.length ? ['What did we decide?'] : []),
      ...(meeting?.actions.length ? ['What are the action items?'] : []),
      'What is this about?',
      ...named.map(({ name }) => `What does it say about ${name}?`),
    ].slice(0, SUGGESTIONS);
  }

  return async (aboutNoteId?: string): Promise<string[]> => {
    if (aboutNoteId) return aboutOne(aboutNoteId);
    const recent = await notes.list({ kinds: ['fact', 'note', 'saved'], limit: RECENT_NOTES });
    const ofNotes = recent.filter(({ status }) => status === 'ready').flatMap(questionAbout);
    const others = await Promise.all([aboutMeeting(), aboutHub(), aboutLastWeek()]);
    return uniq([...ofNotes.slice(0, 1), ...others.flat(), ...ofNotes]).slice(0, SUGGESTIONS);
  };
}
