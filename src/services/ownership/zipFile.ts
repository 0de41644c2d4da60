import { Buffer } from 'buffer';
import type { BaseDevice } from '@/types/device';
import type { StoredFile } from '@/types/storage';
import { letScreenDraw } from '../lifecycle';

export const PIECE_BYTES = 256 * 1024;

export interface ZipEntry extends StoredFile {
  /** The next piece from `offset` on, or null at the end. */
  readFrom(offset: number): Promise<Uint8Array | null>;
}

async function loadJsZip() {
  // jszip streams its input only if it finds a global Buffer as it loads, and Hermes has none.
  globalThis.Buffer ??= Buffer;
  return (await import('jszip')).default;
}

/** The little of a Node stream that jszip uses. It starts when its turn in the archive comes. */
function toStream(
  entry: ZipEntry,
  afterPiece: (bytes: number) => Promise<void>,
  onError: (error: unknown) => void,
) {
  const listeners: Record<string, (piece?: Uint8Array) => void> = {};
  let pumping: Promise<void> | undefined;
  async function pump() {
    for (
      let offset = 0, piece;
      (piece = await entry.readFrom(offset))?.length;
      offset += piece.length
    ) {
      listeners.data?.(piece);
      await afterPiece(piece.length);
    }
    listeners.end?.();
  }
  const stream = {
    on(event: string, listener: () => void) {
      listeners[event] = listener;
      return stream;
    },
    pause() {},
    resume: () => void (pumping ??= pump().catch(onError)),
  };
  return stream as unknown as NodeJS.ReadableStream;
}

/** Streams a zip to the app's storage, holding one piece at a time. `onRead` may throw to stop it. */
export async function writeZip(
  { files, clock }: BaseDevice,
  path: string,
  entries: ZipEntry[],
  onRead: (bytes: number) => void,
): Promise<void> {
  const zip = new (await loadJsZip())();
  const unwritten: Uint8Array[] = [];
  let unwrittenBytes = 0;

  function flush() {
    unwrittenBytes = 0;
    return files.append(path, new Uint8Array(Buffer.concat(unwritten.splice(0))));
  }

  async function afterPiece(bytes: number) {
    onRead(bytes);
    if ((unwrittenBytes += bytes) < PIECE_BYTES) return;
    await flush();
    // Checksums are worked out in JavaScript, so the screen needs its turn.
    await letScreenDraw(clock);
  }

  await new Promise<void>((resolve, reject) => {
    for (const entry of entries) {
      // A zip's times have no zone, and jszip writes a date's UTC fields.
      const local = new Date(entry.modifiedAt || clock.now());
      const date = new Date(local.getTime() - local.getTimezoneOffset() * 60_000);
      zip.file(entry.path, toStream(entry, afterPiece, reject), {
        date,
        binary: true,
        createFolders: false,
      });
    }
    zip
      .generateInternalStream({ type: 'uint8array', streamFiles: true })
      .on('data', (piece) => unwritten.push(piece))
      .on('error', reject)
      .on('end', resolve)
      .resume();
  });
  await flush();
}
