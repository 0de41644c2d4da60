import type { AppFiles } from '@/types/storage';
import { encodeText } from '../../markdown/noteFile';

const LEDGER = 'screenshots/saved.tsv';
/** The closing tab shows that the line was written whole. */
const ENTRY = /^(.+)\t([\w-]+)\t$/gm;

/** The note that each screenshot became, by its id in the photo library. It outlives the note. */
export async function readLedger(files: AppFiles): Promise<Map<string, string>> {
  if (!(await files.stat(LEDGER))) return new Map();
  const entries = new TextDecoder().decode(await files.read(LEDGER)).matchAll(ENTRY);
  return new Map([...entries].map(([, photoId = '', noteId = '']) => [photoId, noteId]));
}

export const addToLedger = (files: AppFiles, photoId: string, noteId: string) =>
  files.append(LEDGER, encodeText(`\n${photoId}\t${noteId}\t`));
