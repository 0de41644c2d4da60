import type { NoteEdit } from '@/types/library';
import type { FieldChanges, Note } from '@/types/note';
import type { JobContext, JobKind } from '@/types/queue';
import type { Unsubscribe } from '@/types/signal';
import type { Core } from '../../core';
import type { Listen } from '../../listen';
import { createSerial } from '../../serial';
import { inParagraphs } from '../noteText';
import { isCapture, NOTHING_TO_READ } from './fields';
import { HEARING, joinFindings, type Steps } from './parts';
import { readNote, type Outcome } from './readNote';

const AFTER_TYPING_MS = 3000;

interface UnderWay {
  steps: Steps<Outcome>;
  controller: AbortController;
  isWaiting?: boolean;
  outcome?: Outcome;
}

/** Adds to what the note now says. Only a working title that nobody has changed is replaced. */
function withFindings({ body, fields }: Note, { findings, failures }: Outcome): NoteEdit {
  const { title, text, textUnderTitle } = joinFindings(findings, '\n\n---\n\n');
  const [firstLine, ...below] = body.trim().split('\n');
  const isRetitled = title && firstLine === `# ${String(fields.workingTitle)}`;
  const parts = isRetitled
    ? [`# ${title}`, below.join('\n').trim(), textUnderTitle]
    : [body.trimEnd(), text];
  const [failure] = failures.values();
  const standing: FieldChanges = failure
    ? { status: 'failed', problem: failure.message, unread: [...failures.keys()] }
    : NOTHING_TO_READ;
  return {
    body: text ? `${inParagraphs(...parts)}\n` : undefined,
    fields: findings.reduce((all, found) => ({ ...found.fields, ...all }), standing),
  };
}

export function createReadingJob(core: Core, listen: Listen): JobKind {
  const { device, notes, queue } = core;
  /** By note. After a kill they start again. */
  const readings = new Map<string, UnderWay>();
  const oneVideoAtATime = createSerial();
  let cancelWake: Unsubscribe | undefined;

  function end(noteId: string) {
    readings.get(noteId)?.controller.abort();
    readings.delete(noteId);
  }

  function begin(note: Note, { report }: JobContext): UnderWay {
    const controller = new AbortController();
    const onProgress = (fraction: number) => report({ label: HEARING, fraction });
    const hear = (file: string) =>
      oneVideoAtATime(() => listen.speechOf(file, { signal: controller.signal, onProgress }));
    return { controller, steps: readNote({ device, hear }, note) };
  }

  async function waitFor(work: Promise<unknown>, reading: UnderWay) {
    reading.isWaiting = true;
    await Promise.allSettled([work]);
    reading.isWaiting = false;
    queue.wake();
  }

  notes.changed.subscribe(({ removed }) => removed.forEach(({ id }) => end(id)));
  core.wipeSteps.push(() => {
    [...readings.keys()].forEach(end);
    return oneVideoAtATime(async () => undefined);
  });

  return {
    name: 'readCapture',
    lane: 'awaited',
    isWanted: (note) => isCapture(note) && note.status === 'processing',
    async run(note, context) {
      const reading = readings.get(note.id) ?? begin(note, context);
      readings.set(note.id, reading);
      if (reading.isWaiting) return 'later';
      if (!reading.outcome) {
        const step = await reading.steps.next().catch((error: unknown) => {
          end(note.id);
          throw error;
        });
        if (!step.done) {
          const { until, ...progress } = step.value;
          context.report(progress);
          if (until) core.inBackground(waitFor(until, reading));
          return 'more';
        }
        reading.outcome = step.value;
      }

      if (core.isBeingTypedIn(note.id)) {
        cancelWake?.();
        cancelWake = device.clock.after(AFTER_TYPING_MS, queue.wake);
        return 'later';
      }
      end(note.id);
      const { outcome } = reading;
      const edit = (now: Note) => (now.status === 'processing' ? withFindings(now, outcome) : null);
      const saved = await notes.update(note.id, edit, { underWay: true });
      return saved.ok ? 'done' : saved;
    },
  };
}
