import type { LiveSource } from '@/types/listen';
import { fail, succeed, type Result } from '@/types/result';
import { createEmitter } from '@/types/signal';
import { mediaFolderOf } from '../notes/media';
import { createSerial } from '../serial';
import { storageFailure } from '../storageFailure';
import { READ_ONLY } from '../subscription';
import { requireRoom } from './limits';
import { IDLE, NO_TEXT, type ListenParts } from './parts';
import { createRecording, type Recording } from './recording';
import { createRecovery } from './recovery';
import { withSpeaker } from './turns';

const NOT_RECORDING = fail('idle', 'Listen is not recording.');

export interface Stopped {
  meetingId: string;
  durationMs: number;
  /** Words for the user, when it ended by itself or could not be saved yet. */
  remark: string | null;
}

type Started = Result<
  { meetingId: string },
  'readOnly' | 'denied' | 'busy' | 'declined' | 'storage'
>;

/** Starts and stops recordings, one at a time, whoever asks: a screen, Siri or a notification. */
export function createRecorder(parts: ListenParts) {
  const { core, device, state, liveText, notices } = parts;
  const inTurn = createSerial();
  const stopped = createEmitter<Stopped>();
  const recovery = createRecovery(parts);
  let current: Recording | null = null;

  function reset() {
    current = null;
    notices.clearAll();
    state.setState(IDLE);
    liveText.setState(NO_TEXT);
    parts.level.setState(0);
  }

  async function begin(id: string, source: LiveSource): Promise<Started> {
    const allowed = await parts.speech.allow('microphone');
    if (!allowed.ok) return allowed;
    await requireRoom(device.files);
    const recording = createRecording(parts, id, (why) => core.inBackground(stop(why, id)));
    current = recording;
    const begun = await recording.begin(source).catch(storageFailure);
    if (begun.ok) return succeed({ meetingId: id });
    await recording.end();
    await device.files.remove(mediaFolderOf(id));
    const { reason, message } = begun;
    return fail(reason === 'busy' || reason === 'declined' ? reason : 'storage', message);
  }

  const start = ({ source = 'mic' }: { source?: LiveSource } = {}) =>
    inTurn(async (): Promise<Started> => {
      if (current) return succeed({ meetingId: current.id });
      if (!core.subscription.isActive()) return READ_ONLY;
      const meetingId = device.newId();
      state.setState({ phase: 'starting', source, meetingId });
      const started = await begin(meetingId, source).catch(storageFailure);
      if (!started.ok) reset();
      return started;
    });

  const stop = (why?: string, onlyId?: string) =>
    inTurn(async (): Promise<Result<Stopped, 'idle'>> => {
      if (!current || (onlyId && onlyId !== current.id)) return NOT_RECORDING;
      const meetingId = current.id;
      state.setState({ phase: 'stopping' });
      const { durationMs, finish } = await current.end(why);
      const saved = await finish();
      const isUnsaved = !saved.ok && saved.reason !== 'gone';
      if (!saved.ok) recovery.keepTrying(meetingId, finish);
      reset();
      core.queue.wake();
      const remark = why ?? (isUnsaved ? `The audio is safe. ${saved.message}` : null);
      if (remark) {
        const notice = { id: 'listen-stopped', title: 'Listen has stopped', body: remark };
        core.inBackground(
          device.notifications.showNow({ ...notice, route: `/meeting/${meetingId}` }),
        );
      }
      stopped.emit({ meetingId, durationMs, remark });
      return succeed({ meetingId, durationMs, remark });
    });

  core.wipeSteps.push(() => stop());
  core.notes.changed.subscribe(({ removed }) => {
    const own = removed.find(({ id }) => id === current?.id);
    if (own) core.inBackground(stop(undefined, own.id));
  });

  return {
    start,
    /** Resolves once the audio is saved. The transcript and the notes follow by themselves. */
    stop: () => stop(),
    stopped: { subscribe: stopped.subscribe },
    pause: () => current?.pause(),
    resume: async () => (await current?.resume()) ?? succeed(undefined),
    switchSource: async (source: LiveSource) => current?.switchSource(source) ?? NOT_RECORDING,

    async jot(text: string) {
      if (text.trim()) await current?.jot(text.trim());
    },

    /** Names the turn that begins at this moment, and what follows it without a pause. */
    async nameSpeaker(turnStartMs: number, name: string) {
      liveText.setState((text) => withSpeaker(text, turnStartMs, name.trim()));
      await current?.save();
    },
  };
}
