import { attempt } from 'es-toolkit/util';
import { z } from 'zod';
import { FILE_FORMS, type IncomingShare } from '@/types/capture';
import type { BaseDevice } from '@/types/device';
import { StorageError, type AppFiles } from '@/types/storage';
import { encodeText } from '../../markdown/noteFile';
import { comparable, numberedPath } from '../../markdown/paths';
import { fileSize, formOf, keptPath } from '../attachments';

const FOLDER = 'shares';
const MAX_FILE_BYTES = 2_000_000_000;
const TOO_LARGE = `Too large to keep. The limit is ${fileSize(MAX_FILE_BYTES)} a file.`;
const NOT_COPIED = 'The other app would not hand this over. Share it again.';

const fileSchema = z.object({
  /** Where it was shared from. */
  uri: z.string(),
  name: z.string(),
  mimeType: z.string().nullable(),
  size: z.number().nullable(),
  form: z.enum(FILE_FORMS),
  /** The note that it will belong to. A share's pictures all go into one. */
  noteId: z.string(),
  path: z.string(),
  /** Why it could not be copied. */
  problem: z.string().nullable(),
});

const shareSchema = z.object({
  id: z.string(),
  receivedAt: z.number(),
  text: z.string(),
  title: z.string(),
  description: z.string(),
  sourceApp: z.string().nullable(),
  files: z.array(fileSchema),
  comment: z.string(),
  isCopied: z.boolean(),
});

export type SharedFile = z.infer<typeof fileSchema>;

/** A share that has arrived and is not yet saved. Its ids are fixed, so saving can be repeated. */
export type WaitingShare = z.infer<typeof shareSchema>;

export function toWaiting({ newId, clock }: BaseDevice, incoming: IncomingShare): WaitingShare {
  const id = newId();
  const taken = new Set<string>();
  const files = incoming.files.map((file) => {
    const form = formOf(file);
    const noteId = form === 'picture' ? id : newId();
    let path = keptPath(noteId, file.name);
    for (let number = 2; taken.has(comparable(path)); number++) {
      path = numberedPath(keptPath(noteId, file.name), number);
    }
    taken.add(comparable(path));
    const problem = (file.size ?? 0) > MAX_FILE_BYTES ? TOO_LARGE : null;
    return { ...file, form, noteId, path, problem };
  });
  const isCopied = files.length === 0;
  return { ...incoming, id, files, isCopied, comment: '', receivedAt: clock.now() };
}

/** Throws only when the phone is full, which is worth trying again. */
export async function copyFile(files: AppFiles, file: SharedFile): Promise<SharedFile> {
  if (file.problem) return file;
  try {
    if (!(await files.stat(file.path))) {
      if ((file.size ?? 0) > (await files.freeBytes())) throw new StorageError('full');
      await files.copyIn(file.uri, file.path);
    }
    // Some apps do not say beforehand how large a file is.
    const size = (await files.stat(file.path))?.size ?? 0;
    if (size <= MAX_FILE_BYTES) return { ...file, size };
    await files.remove(file.path);
    return { ...file, size, problem: TOO_LARGE };
  } catch (error) {
    if (error instanceof StorageError && error.fault === 'full') throw error;
    return { ...file, problem: NOT_COPIED };
  }
}

const pathOf = (id: string) => `${FOLDER}/${id}.json`;

export const storeWaiting = (files: AppFiles, share: WaitingShare) =>
  files.write(pathOf(share.id), encodeText(JSON.stringify(share)));

export const forgetWaiting = (files: AppFiles, id: string) => files.remove(pathOf(id));

export async function loadWaiting(files: AppFiles): Promise<WaitingShare[]> {
  const stored = await Promise.all((await files.list(FOLDER)).map(({ path }) => files.read(path)));
  const parse = (bytes: Uint8Array) =>
    shareSchema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  return stored
    .flatMap((bytes) => attempt(() => parse(bytes))[1] ?? [])
    .sort((a, b) => a.receivedAt - b.receivedAt);
}
