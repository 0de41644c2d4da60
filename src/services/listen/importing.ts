import type { WriteOptions } from '@/types/library';
import { LONGEST_RECORDING_MS } from '@/types/listen';
import type { Note } from '@/types/note';
import { fail, succeed, type Result } from '@/types/result';
import type { OutsideFile } from '@/types/system';
import { mediaFolderOf } from '../notes/media';
import { GONE } from '../notes/writePath';
import { storageFailure } from '../storageFailure';
import { READ_ONLY } from '../subscription';
import { extensionOf } from '../text/fileNames';
import { hearNextStep, LOST_PHRASE, RECOGNISER_FAILED } from './backlog';
import { chunkPath, isChunkFolder } from './chunks';
import { decodeToChunks, withDecoder, type Work } from './decoding';
import { requireRoom } from './limits';
import type { ListenParts } from './parts';
import { SCRATCH_FOLDER } from './recognition';
import { joinSpeech } from './utterances';

const EVERYTHING = [{ startMs: 0, endMs: LONGEST_RECORDING_MS }];
const NO_AUDIO = fail('noAudio', 'This meeting’s audio is not on this phone.');
const STILL_RECORDING = fail('recording', 'This meeting is still being recorded.');

interface StoredRecording {
  id: string;
  /** In the app's own storage. The file is moved to the meeting. */
  path: string;
  title?: string;
  /** Kept as a jotting. */
  comment?: string;
  createdAt?: number;
}

/** Holds an imported file until its sound is safe in the meeting's chunks. */
export const importFolderOf = (meetingId: string) => `${mediaFolderOf(meetingId)}/imported`;

/** Brings audio that already exists into the pipeline that recordings take. */
export function createImporting(parts: ListenParts) {
  const { core, device, meetings, speech } = parts;
  const { files } = device;

  async function adopt(
    { id, path, title, comment, createdAt }: StoredRecording,
    options: WriteOptions,
  ) {
    if (!options.underWay && !core.subscription.isActive()) return READ_ONLY;
    const existing = await core.notes.get(id);
    if (existing) return succeed(existing);
    const audioPath = `${importFolderOf(id)}/original${extensionOf(path)}`;
    const wasMoved = (await files.stat(audioPath)) !== null;
    const stated = await withDecoder(device, wasMoved ? audioPath : path, async ({ durationMs }) =>
      succeed(Math.round(durationMs)),
    );
    if (!stated.ok) return stated;
    if (!wasMoved) await files.move(path, audioPath);
    const created = await meetings.create(
      {
        stage: 'transcribing',
        source: 'imported',
        language: speech.language.getState(),
        audioPath,
        durationMs: stated.value,
        unheard: EVERYTHING,
        ...(title?.trim() ? { title } : {}),
        jottings: comment?.trim() ? [{ text: comment, startMs: null }] : [],
      },
      { id, createdAt, underWay: true },
    );
    if (!created.ok) await files.move(audioPath, path);
    return created;
  }

  async function copyAndAdopt({ uri, name, size }: OutsideFile): Promise<Result<Note>> {
    if (!core.subscription.isActive()) return READ_ONLY;
    const id = device.newId();
    const extension = extensionOf(name);
    const path = `${SCRATCH_FOLDER}/${id}${extension}`;
    try {
      await requireRoom(files, size ?? 0);
      await files.copyIn(uri, path);
      const title = name.slice(0, name.length - extension.length);
      return await adopt({ id, path, title }, { underWay: true });
    } finally {
      await files.remove(path);
    }
  }

  async function readSpeech(path: string, { signal, onProgress }: Work) {
    const folder = `${SCRATCH_FOLDER}/${device.newId()}`;
    try {
      const decoded = await decodeToChunks(device, path, folder, { signal });
      if (!decoded.ok) return decoded.reason === 'soundless' ? succeed('') : decoded;
      const vocabulary = { language: speech.language.getState(), hints: await parts.names.hints() };
      const usable = await speech.checkUnasked(vocabulary.language);
      if (!usable.ok) return usable;
      const onReached = (ms: number) => onProgress?.(ms / decoded.value);
      const texts: string[] = [];
      let unheard = [{ startMs: 0, endMs: decoded.value }];
      while (unheard.length > 0 && !signal?.aborted) {
        const step = await hearNextStep(parts, unheard, { folder, vocabulary, signal, onReached });
        if (step.isStuck) return RECOGNISER_FAILED;
        texts.push(...step.lines.map(({ text }) => text));
        unheard = step.unheard;
      }
      return succeed(joinSpeech(texts));
    } finally {
      await files.remove(folder);
    }
  }

  /** The old transcript goes only once it is certain that a new one can be made. */
  async function transcribeAgain(id: string, language: string): Promise<Result<Note>> {
    if (id === parts.state.getState().meetingId) return STILL_RECORDING;
    const note = await core.notes.get(id);
    if (!note) return GONE;
    const { audioPath } = meetings.read(note);
    const firstFile = audioPath && (isChunkFolder(audioPath) ? chunkPath(audioPath, 0) : audioPath);
    if (!firstFile || !(await files.stat(firstFile))) return NO_AUDIO;
    const usable = await speech.check(language);
    if (!usable.ok) return usable;
    return meetings.update(id, ({ gaps }) => ({
      language,
      stage: 'transcribing',
      problem: null,
      transcript: [],
      unheard: EVERYTHING,
      gaps: gaps.filter(({ text }) => text !== LOST_PHRASE),
    }));
  }

  return {
    importFile: (file: OutsideFile) =>
      copyAndAdopt(file)
        .catch(storageFailure)
        .finally(() => core.inBackground(device.discardCopies([file.uri]))),
    /** Importing twice with one id gives the first meeting again. */
    importStored: (recording: StoredRecording, options: WriteOptions = {}): Promise<Result<Note>> =>
      adopt(recording, options).catch(storageFailure),
    /** What is said in an audio or video file in the app's storage; empty when nothing is. */
    speechOf: (path: string, work: Work = {}) => readSpeech(path, work).catch(storageFailure),
    transcribeAgain,
  };
}
