import { sortBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { Span } from '@/types/listen';
import type { Meeting } from '@/types/meeting';
import type { Note } from '@/types/note';
import type { JobContext, JobKind, JobOutcome } from '@/types/queue';
import { stageOf } from '../meetings/file/facts';
import { hearNextStep, RECOGNISER_FAILED } from './backlog';
import { chunkFolderOf, isChunkFolder, sealChunks } from './chunks';
import { decodeToChunks } from './decoding';
import { importFolderOf } from './importing';
import { withLines } from './lines';
import type { ListenParts } from './parts';
import { mayBeOnAnotherPhone, outcomeOf } from './recovery';

const AUDIO_MISSING = 'The audio from here on was not on this phone, so it has no transcript.';

const lengthAfter = (ms: number, spans: Span[]) =>
  sumBy(spans, ({ startMs, endMs }) => Math.max(0, endMs - Math.max(startMs, ms)));

/** Recognises whatever a meeting's file lists as unheard, and then hands it on for its notes. */
export function createTranscribeJob(parts: ListenParts): JobKind {
  const { device, meetings, speech, names, recognition } = parts;
  const save = async (id: string, edit: (meeting: Meeting) => Partial<Meeting>) =>
    outcomeOf(await meetings.update(id, edit, { underWay: true }), 'more');
  const reporter =
    ({ report }: JobContext, label: string) =>
    (fraction: number) =>
      report({ label: `${label} ${Math.floor(fraction * 100)}%`, fraction });

  function goOnWithoutAudio(note: Note, { audioPath, unheard }: Meeting) {
    if (audioPath && mayBeOnAnotherPhone(note, device.clock)) return 'later';
    const lacking = unheard.slice(0, 1).map(({ startMs }) => ({ startMs, text: AUDIO_MISSING }));
    return save(note.id, ({ gaps }) => ({
      stage: 'writing',
      unheard: [],
      gaps: [...gaps, ...lacking],
    }));
  }

  async function decode(id: string, path: string, context: JobContext): Promise<JobOutcome> {
    const audioPath = chunkFolderOf(id);
    const work = { signal: context.signal, onProgress: reporter(context, 'Reading the audio…') };
    const decoded = await decodeToChunks(device, path, audioPath, work);
    if (context.signal.aborted) return 'done';
    if (decoded.ok) return save(id, () => ({ audioPath, durationMs: decoded.value }));
    // A phone may take its decoder from an app in the background, which is no fault of the file.
    return device.lifecycle.getState().inFront ? decoded : 'later';
  }

  async function transcribe(note: Note, meeting: Meeting, folder: string, context: JobContext) {
    const durationMs = await sealChunks(device.files, folder);
    if (durationMs === 0) return goOnWithoutAudio(note, meeting);
    await device.files.remove(importFolderOf(note.id));
    const { language } = meeting;
    const unheard = sortBy(meeting.unheard, ['startMs'])
      .map(({ startMs, endMs }) => ({ startMs, endMs: Math.min(endMs, durationMs) }))
      .filter(({ startMs, endMs }) => endMs > startMs);
    if (unheard.length > 0 && !(await speech.checkUnasked(language)).ok) {
      context.report({ label: 'Waiting for speech recognition', fraction: 0 });
      return 'later';
    }

    const report = reporter(context, 'Transcribing…');
    const onReached = (ms: number) => report(1 - lengthAfter(ms, unheard) / durationMs);
    onReached(0);
    const vocabulary = { language, hints: await names.hints() };
    const backlog = { folder, vocabulary, signal: context.signal, onReached };
    const step = await hearNextStep(parts, unheard, backlog);
    const outcome = await save(note.id, (now) =>
      // It may have been started again in another language meanwhile.
      now.language === language
        ? {
            transcript: withLines(now.transcript, step.lines),
            gaps: [...now.gaps, ...step.gaps],
            unheard: step.unheard,
            stage: step.unheard.length > 0 ? 'transcribing' : 'writing',
          }
        : {},
    );
    if (!step.isStuck) return outcome;
    return device.lifecycle.getState().inFront && !recognition.isBarred
      ? RECOGNISER_FAILED
      : 'unavailable';
  }

  return {
    name: 'transcribe',
    lane: 'awaited',
    isWanted: (note) => note.status === 'processing' && stageOf(note) === 'transcribing',
    async run(note, context) {
      const meeting = meetings.read(note);
      const { audioPath } = meeting;
      if (audioPath && isChunkFolder(audioPath))
        return transcribe(note, meeting, audioPath, context);
      if (audioPath && (await device.files.stat(audioPath)))
        return decode(note.id, audioPath, context);
      return goOnWithoutAudio(note, meeting);
    },
  };
}
