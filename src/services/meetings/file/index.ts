import { format } from 'date-fns/format';
import { omitBy } from 'es-toolkit/object';
import type { Meeting, MeetingFiles } from '@/types/meeting';
import type { Note } from '@/types/note';
import type { Core } from '../../core';
import { plainText } from '../../text/plainText';
import { oneLine } from '../../text/toMarkup';
import { isStyled } from './bullets';
import { editBody } from './editBody';
import { readFacts, toFields } from './facts';
import { isMarkOf, writtenMark } from './fingerprint';
import { layoutOf, WRITTEN_LINE, type Entry } from './layout';

const NEW_BODY = '# Meeting\n\n## Transcript\n';
const NEW_FACTS = { problem: null, durationMs: 0, audioPath: null, unheard: [] };

const valuesOf = <Value>(entries: Entry<Value>[]) => entries.map(({ value }) => value);

export function createMeetingFiles({ notes, device }: Core): MeetingFiles {
  function read(note: Note): Meeting {
    const { lines, title, summary, entries, written } = layoutOf(note.body);
    const textAt = (line: number | null) => lines[line ?? -1] ?? '';
    const marks = WRITTEN_LINE.exec(textAt(written))?.[1]?.match(/\w+/g) ?? [];
    const isSummaryStyled = summary.map(textAt).some(isStyled);
    return {
      ...readFacts(note, device.locale().language),
      title: plainText(textAt(title).replace(/^#+\s*/, '')) || note.title,
      summary: summary.map(textAt).map(plainText).filter(Boolean).join('\n'),
      keyPoints: valuesOf(entries.keyPoints),
      decisions: valuesOf(entries.decisions),
      actions: valuesOf(entries.actions),
      jottings: valuesOf(entries.jottings),
      gaps: valuesOf(entries.gaps),
      transcript: valuesOf(entries.transcript),
      written: marks.filter((mark) => !(isSummaryStyled && isMarkOf('summary', mark))),
    };
  }

  return {
    read,

    create(meeting, { id, createdAt = device.clock.now(), ...options } = {}) {
      const title =
        oneLine(meeting.title ?? '') || `Meeting on ${format(createdAt, "d MMM 'at' HH.mm")}`;
      const body = editBody(NEW_BODY, {
        written: [writtenMark('title', title)],
        ...meeting,
        title,
      });
      const fields = toFields({ ...NEW_FACTS, ...meeting });
      return notes.create({ id, kind: 'meeting', body, fields, createdAt }, options);
    },

    update(id, edit, options) {
      function editNote(note: Note) {
        if (note.kind !== 'meeting') return null;
        const meeting = read(note);
        const changes = omitBy(
          edit(meeting),
          (value, key) => value === undefined || value === meeting[key],
        );
        if (Object.keys(changes).length === 0) return null;
        return { body: editBody(note.body, changes), fields: toFields({ ...meeting, ...changes }) };
      }
      return notes.update(id, editNote, options);
    },
  };
}
