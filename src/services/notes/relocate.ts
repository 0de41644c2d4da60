import type { FolderState } from '@/types/library';
import { fail, succeed, type Result } from '@/types/result';
import type { Vault } from '@/types/storage';
import { numberedPath } from '../markdown/paths';
import { isOurNote } from './ingest';

interface Move {
  from: Vault;
  to: Vault;
  /** From a picked folder only our notes move; other tools' files are never touched. */
  oursOnly: boolean;
  /** A UUID. */
  moveId: string;
  report(progress: FolderState['progress']): void;
}

/** A scan clears away the probe of a move that was cut short. */
export const isProbe = (path: string) => /^Starkept-[\da-f-]{36}\.txt$/.test(path);

const sameBytes = (a: Uint8Array | null, b: Uint8Array) =>
  a?.length === b.length && a.every((byte, place) => byte === b[place]);

/** Where `inner` lies within `outer`, if it does. Handles are opaque, so a file must show it. */
async function placeWithin(outer: Vault, inner: Vault, probeName: string): Promise<string | null> {
  try {
    await inner.write(probeName, new Uint8Array());
    const probe = (await outer.list()).find(({ path }) => path.endsWith(probeName));
    return probe ? probe.path.slice(0, -probeName.length) : null;
  } finally {
    await inner.remove(probeName);
  }
}

/** A copy left by an interrupted move is used again rather than doubled. */
async function copyBeside(to: Vault, path: string, bytes: Uint8Array): Promise<string> {
  for (let number = 1; ; number++) {
    const candidate = numberedPath(path, number);
    const there = await to.read(candidate);
    if (!there) await to.write(candidate, bytes);
    if (!there || sameBytes(there, bytes)) return candidate;
  }
}

/** Copies and verifies the notes. The result removes the originals, once the switch is stored. */
export async function copyNotes(move: Move): Promise<Result<() => Promise<void>>> {
  const { from, to, oursOnly, moveId, report } = move;
  const probeName = `Starkept-${moveId}.txt`;
  const isInsideTarget = (await placeWithin(to, from, probeName)) !== null;
  const targetPlace = await placeWithin(from, to, probeName);
  const files = (isInsideTarget ? [] : await from.list()).filter(
    ({ path }) => targetPlace === null || !path.startsWith(targetPlace),
  );

  const copies = new Map<string, string>();
  for (const [done, file] of files.entries()) {
    const { path } = file;
    report({ done, total: files.length });
    if (oursOnly && !(await isOurNote(from, file))) continue;
    const bytes = await from.read(path);
    if (!bytes) continue;
    const copy = await copyBeside(to, path, bytes);
    if (!sameBytes(await to.read(copy), bytes)) {
      await to.remove(copy);
      return fail(
        'unverified',
        `“${path}” did not copy whole, so your notes stay where they were.`,
      );
    }
    copies.set(path, copy);
  }

  return succeed(async () => {
    for (const [path, copy] of copies) {
      // An original that another app changed meanwhile stays.
      const bytes = await from.read(path);
      if (bytes && sameBytes(await to.read(copy), bytes)) await from.remove(path);
    }
  });
}
