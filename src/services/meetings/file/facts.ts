import { z } from 'zod';
import { MEETING_SOURCES, MEETING_STAGES, type Meeting } from '@/types/meeting';
import type { FieldChanges, Note } from '@/types/note';
import { isMediaPath } from '../../notes/media';

const UNNAMED_PROBLEM = 'This meeting was not finished.';

/** What the front matter holds. */
type Facts = Pick<
  Meeting,
  'stage' | 'problem' | 'source' | 'language' | 'durationMs' | 'audioPath' | 'unheard'
>;

const fieldsSchema = z.object({
  stage: z.enum(MEETING_STAGES).catch('done'),
  source: z.enum(MEETING_SOURCES).catch('mic'),
  language: z
    .string()
    .regex(/^[a-z]{2,3}([-_][a-z\d]+)*$/i)
    .catch(''),
  durationMs: z.number().nonnegative().catch(0),
  unheard: z.string().catch(''),
});

/** A meeting's stage without reading its body; null for any other note. */
export const stageOf = (note: Note) =>
  note.kind === 'meeting' ? fieldsSchema.shape.stage.parse(note.fields.stage) : null;

export const isTranscribed = (stage: Meeting['stage']) =>
  stage !== 'recording' && stage !== 'transcribing';

export function readFacts(note: Note, phoneLanguage: string): Facts {
  const { language, unheard, ...facts } = fieldsSchema.parse(note.fields);
  return {
    ...facts,
    language: language || phoneLanguage,
    problem: note.status === 'failed' ? (note.problem ?? UNNAMED_PROBLEM) : null,
    audioPath: isMediaPath(note.fields.audio) ? note.fields.audio : null,
    unheard: [...unheard.matchAll(/(\d+)-(\d+)/g)].map(([, start, end]) => ({
      startMs: Number(start),
      endMs: Number(end),
    })),
  };
}

export function toFields({ stage, problem, source, language, ...facts }: Facts): FieldChanges {
  const isUnderWay = stage !== 'done' && stage !== 'needsModel';
  const spans = facts.unheard.map(({ startMs, endMs }) =>
    [startMs, endMs].map(Math.round).join('-'),
  );
  return {
    source,
    language,
    durationMs: Math.round(facts.durationMs),
    audio: facts.audioPath ?? undefined,
    unheard: spans.join(' ') || undefined,
    stage: stage === 'done' ? undefined : stage,
    status: problem ? 'failed' : isUnderWay ? 'processing' : undefined,
    problem: problem ?? undefined,
  };
}
