import { LONGEST_RECORDING_MS, SAMPLES_PER_MS, type Span } from '@/types/listen';
import type { AppFiles } from '@/types/storage';
import { coalesce } from '../serial';
import { CHUNK_MS, createChunkWriter } from './chunks';
import { requireRoom } from './limits';
import { createPhraseCutter } from './phraseCutter';
import { joinSamples } from './wav';

interface IntakeListener {
  /** Called after each write, with the phrases that it completed. */
  onSaved(phrases: Span[]): void;
  onFailure(error: unknown): void;
}

/** Puts live audio on the disk, and only then cuts it into phrases. */
export function createIntake(files: AppFiles, folder: string, listener: IntakeListener) {
  const writer = createChunkWriter(files, folder);
  const cutter = createPhraseCutter();
  const arrived: Int16Array[] = [];
  let room = LONGEST_RECORDING_MS * SAMPLES_PER_MS;
  let nextSpaceCheckMs = CHUNK_MS;

  const flush = coalesce(async () => {
    const samples = joinSamples(arrived.splice(0)).subarray(0, room);
    if (samples.length === 0) return;
    room -= samples.length;
    try {
      await writer.append(samples);
      if (writer.writtenMs() >= nextSpaceCheckMs) {
        nextSpaceCheckMs = writer.writtenMs() + CHUNK_MS;
        await requireRoom(files);
      }
    } catch (error) {
      // Audio after a hole would put every later moment out of place.
      room = 0;
      return listener.onFailure(error);
    }
    listener.onSaved(cutter.push(samples));
  });

  return {
    cutter,
    flush,
    savedMs: writer.writtenMs,
    add(samples: Int16Array) {
      arrived.push(samples);
      return flush();
    },
  };
}
