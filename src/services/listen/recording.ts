import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { clamp } from 'es-toolkit/math';
import type { WriteResult } from '@/types/library';
import { LONGEST_RECORDING_MS, SAMPLES_PER_MS, type LiveSource } from '@/types/listen';
import type { Moment } from '@/types/meeting';
import { storageFailure } from '../storageFailure';
import { chunkFolderOf, sealChunks } from './chunks';
import { createInput } from './input';
import { createIntake } from './intake';
import { ASK_AFTER_SILENT_MS, limitReached, whyStorageEnded } from './limits';
import { createLiveTranscript } from './liveTranscript';
import { createMeetingWriter, type Snapshot } from './meetingWriter';
import type { ListenParts } from './parts';

/** A save rewrites the whole file, so they grow rarer as it grows. A kill loses no audio by it. */
const saveIntervalAt = (ms: number) => clamp(ms / 30, 30_000, 120_000);

export type Recording = ReturnType<typeof createRecording>;

/** One meeting while it is being recorded. `requestStop` is told why, unless the user asked. */
export function createRecording(
  parts: ListenParts,
  id: string,
  requestStop: (why?: string) => void,
) {
  const { core, device, state, liveText, level, notices, speech } = parts;
  const folder = chunkFolderOf(id);
  const gaps: Moment[] = [];
  let source: LiveSource = 'mic';
  let isLive = false;
  let pausedMs: number | null = null;
  let nextSaveMs = saveIntervalAt(0);
  let askedAtMs = 0;

  const write = createMeetingWriter(parts, id);
  const intake = createIntake(device.files, folder, {
    onFailure: (error) => requestStop(whyStorageEnded(error)),
    onSaved(phrases) {
      const elapsedMs = Math.floor(intake.savedMs() / 1000) * 1000;
      if (elapsedMs !== state.getState().elapsedMs) state.setState({ elapsedMs });
      level.setState(pausedMs === null ? intake.cutter.level() : 0);
      parts.recognition.abortIfOverdue();
      transcript.add(phrases);
      if (elapsedMs >= nextSaveMs) core.inBackground(save());
      watchLimits();
    },
  });
  const transcript = createLiveTranscript(parts, folder, intake.cutter);
  const input = createInput(parts, {
    onChange: publish,
    onStopRequest: requestStop,
    // A locked phone would not give the microphone back, so a pause keeps it and drops its audio.
    onAudio(samples) {
      if (pausedMs === null) return void intake.add(samples);
      pausedMs += samples.length / SAMPLES_PER_MS;
      watchLimits();
    },
    onGap(lengthMs) {
      if (pausedMs !== null) return;
      const length = formatDistanceStrict(0, Math.max(lengthMs, 1000));
      gaps.push({
        startMs: intake.savedMs(),
        text: `The microphone was interrupted for ${length}.`,
      });
      core.inBackground(save());
    },
  });

  function publish() {
    if (input.source() === 'systemAudio') source = 'systemAudio';
    if (!isLive) return;
    const phase = input.isInterrupted() ? 'interrupted' : 'recording';
    state.setState({ phase: pausedMs === null ? phase : 'paused', source: input.source() });
    level.setState(0);
  }

  function watchLimits() {
    const recordedMs = intake.savedMs();
    const lastSpeechMs = transcript.lastSpeechMs();
    if (lastSpeechMs > askedAtMs) notices.clear('silence');
    if (recordedMs - Math.max(lastSpeechMs, askedAtMs) >= ASK_AFTER_SILENT_MS) {
      askedAtMs = recordedMs;
      notices.raise('silence');
    }
    const call = notices.has('callSilent') ? 'withheld' : 'heard';
    const why = limitReached({
      recordedMs,
      pausedMs: pausedMs ?? 0,
      silentMs: recordedMs - lastSpeechMs,
      call: input.source() === 'mic' ? 'none' : call,
    });
    if (why) requestStop(why);
  }

  function snapshot(endMs: number): Snapshot {
    const language = speech.language.getState();
    const unheard = transcript.unheard(endMs);
    const facts = { language, source, unheard, durationMs: intake.savedMs() };
    return { ...liveText.getState(), gaps: [...gaps], facts };
  }

  async function save() {
    if (!isLive) return;
    nextSaveMs = intake.savedMs() + saveIntervalAt(intake.savedMs());
    const saved = await write(snapshot(LONGEST_RECORDING_MS));
    if (saved.ok) notices.clear('notSaved');
    else if (isLive) notices.raise('notSaved');
  }

  return {
    id,
    save,
    switchSource: input.switchTo,

    async begin(from: LiveSource) {
      const opened = await input.open(from);
      if (!opened.ok) return opened;

      const { facts } = snapshot(LONGEST_RECORDING_MS);
      const meeting = { ...facts, stage: 'recording', audioPath: folder } as const;
      const created = await parts.meetings.create(meeting, { id, underWay: true });
      isLive = created.ok;
      if (created.ok) core.inBackground(transcript.prepare().then(notices.askToNotify));
      publish();
      return created;
    },

    pause() {
      pausedMs ??= 0;
      transcript.add(intake.cutter.finish());
      publish();
    },

    async resume() {
      const reopened = input.isInterrupted() ? await input.reopen() : null;
      pausedMs = null;
      publish();
      return reopened;
    },

    jot(text: string) {
      const jotting = { text, startMs: intake.savedMs() };
      liveText.setState(({ jottings }) => ({ jottings: [...jottings, jotting] }));
      return save();
    },

    /** Lets go of the microphone, and gives the last save, which can be tried until it works. */
    async end(why?: string) {
      isLive = false;
      await input.close();
      await intake.flush();
      transcript.end();
      if (why) gaps.push({ startMs: intake.savedMs(), text: why });
      const last = snapshot(intake.savedMs());
      async function finish(): Promise<WriteResult> {
        const durationMs = await sealChunks(device.files, folder);
        const audioPath = durationMs > 0 ? folder : null;
        const facts = { ...last.facts, durationMs, audioPath, stage: 'transcribing' } as const;
        return write({ ...last, facts });
      }
      return { durationMs: intake.savedMs(), finish: () => finish().catch(storageFailure) };
    },
  };
}
