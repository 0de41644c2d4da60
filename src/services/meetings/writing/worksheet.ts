import { attemptAsync } from 'es-toolkit/util';
import { z } from 'zod';
import type { AppFiles } from '@/types/storage';
import { decodeText, encodeText } from '../../markdown/noteFile';
import { mediaFolderOf } from '../../notes/media';

/** Why the model gave nothing for one text, though it may for another. */
export const MISSES = ['refused', 'garbled', 'tooLong'] as const;

export type Miss = (typeof MISSES)[number];

/** A line that the model is asked about by itself. */
const remarkSchema = z.object({
  id: z.string(),
  type: z.enum(['decision', 'action']),
  isOnlyAtClose: z.boolean(),
});

export type Remark = z.infer<typeof remarkSchema>;

const replySchema = z.object({
  title: z.string(),
  summary: z.string(),
  findings: z.array(
    z.object({
      type: z.enum(['keyPoint', 'decision', 'action']),
      text: z.string(),
      startMs: z.number(),
      owner: z.string().optional(),
      due: z.string().optional(),
    }),
  ),
  overlooked: z.array(remarkSchema).optional(),
});

const worksheetSchema = z.object({
  /** The lines that begin a window. */
  cuts: z.array(z.string()),
  /** By the fingerprint of what was asked. */
  replies: z.record(z.string(), z.union([replySchema, z.enum(MISSES)])),
});

/** What the model has said of a meeting so far. Losing it costs only time. */
export type Worksheet = z.infer<typeof worksheetSchema>;

export function openWorksheet(files: AppFiles, meetingId: string) {
  const path = `${mediaFolderOf(meetingId)}/findings.json`;
  return {
    async load(): Promise<Worksheet> {
      const [, saved] = await attemptAsync(async () =>
        worksheetSchema.parse(JSON.parse(decodeText(await files.read(path)) ?? '')),
      );
      return saved ?? { cuts: [], replies: {} };
    },
    save: (sheet: Worksheet) => files.write(path, encodeText(JSON.stringify(sheet))),
    discard: () => files.remove(path),
  };
}
