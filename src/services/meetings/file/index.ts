import { format } from 'date-fns/format';
import { omitBy } from 'es-toolkit/object';
import { z } from 'zod';
import { MEETING_SOURCES, MEETING_STAGES, type Meeting, type MeetingFiles } from '@/types/meeting';
import type { FieldChanges, Note } from '@/types/note';
import type { Core } from '../../core';
import { isMediaPath } from '../../notes/media';
import { editBody } from './editBody';
import { writtenMark } from './fingerprint';
import { layoutOf, WRITTEN_LINE, type Entry } from './layout';
import { oneLine, toWords } from './words';

const NEW_BODY = '# Meeting\n\n## Transcript\n';
const UNNAMED_PROBLEM = 'This meeting was not finished.';

const fieldsSchema = z.object({
  stage: z.enum(MEETING_STAGES).catch('done'),
  source: z.enum(MEETING_SOURCES).catch('mic'),
  language: z
    .string()
    .regex(/^[a-z]{2,3}([-_]\w+)*$/i)
    .nullable()
    .catch(null),
  durationMs: z.number().nonnegative().catch(0),
});

type Facts = Pick<
  Meeting,
  'stage' | 'problem' | 'source' | 'language' | 'durationMs' | 'audioPath'
>;

function toFields({
  stage,
  problem,
  source,
  language,
  durationMs,
  audioPath,
}: Facts): FieldChanges {
  const isUnderWay = stage !== 'done' && stage !== 'needsModel';
  return {
    ...{ source, language, durationMs: Math.round(durationMs), audio: audioPath ?? undefined },
    stage: stage === 'done' ? undefined : stage,
    status: problem ? 'failed' : isUnderWay ? 'processing' : undefined,
    problem: problem ?? undefined,
  };
}

/** A meeting's stage without reading its body; null for any other note. */
export const stageOf = (note: Note) =>
  note.kind === 'meeting' ? fieldsSchema.shape.stage.parse(note.fields.stage) : null;

const valuesOf = <Value>(entries: Entry<Value>[]) => entries.map(({ value }) => value);

export function createMeetingFiles({ notes, device }: Core): MeetingFiles {
  function read(note: Note): Meeting {
    const { lines, title, summary, entries, written } = layoutOf(note.body);
    const { language, ...facts } = fieldsSchema.parse(note.fields);
    const textAt = (line: number | null) => lines[line ?? -1] ?? '';
    return {
      ...facts,
      title: toWords(textAt(title).replace(/^#+\s*/, '')) || note.title,
      problem: note.status === 'failed' ? (note.problem ?? UNNAMED_PROBLEM) : null,
      language: language ?? device.locale().language,
      audioPath: isMediaPath(note.fields.audio) ? note.fields.audio : null,
      summary: summary.map(textAt).map(toWords).filter(Boolean).join('\n'),
      keyPoints: valuesOf(entries.keyPoints),
      decisions: valuesOf(entries.decisions),
      actions: valuesOf(entries.actions),
      jottings: valuesOf(entries.jottings),
      gaps: valuesOf(entries.gaps),
      transcript: valuesOf(entries.transcript),
      written: WRITTEN_LINE.exec(textAt(written))?.[1]?.match(/\w+/g) ?? [],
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
      const fields = toFields({ problem: null, durationMs: 0, audioPath: null, ...meeting });
      return notes.create({ id, kind: 'meeting', body, fields, createdAt }, options);
    },

    update: (id, edit, options) =>
      notes.update(
        id,
        (note) => {
          if (note.kind !== 'meeting') return null;
          const meeting = read(note);
          const changes = omitBy(
            edit(meeting),
            (value, key) => value === undefined || value === meeting[key],
          );
          if (Object.keys(changes).length === 0) return null;
          return {
            body: editBody(note.body, changes),
            fields: toFields({ ...meeting, ...changes }),
          };
        },
        options,
      ),
  };
}
