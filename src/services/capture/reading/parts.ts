import { pick } from 'es-toolkit/object';
import type { Device } from '@/types/device';
import type { FieldChanges } from '@/types/note';
import type { JobProgress } from '@/types/queue';
import { fail, succeed, type Result } from '@/types/result';
import { splitFile } from '../../markdown/frontMatter';
import { decodeText, MAX_NOTE_BYTES, withUnixLineEnds } from '../../markdown/noteFile';
import { folderOf } from '../../markdown/paths';
import { toMarkup } from '../../text/toMarkup';
import { layOut, type LaidOut } from '../layout';

const MAX_PAGES = 200;
const MAX_FRAMES = 60;
const FRAME_EVERY_MS = 2000;

export const HEARING = 'Listening for speech…';

const TOO_MANY_PAGES = fail(
  'tooLong',
  `Starkept reads PDFs of up to ${MAX_PAGES} pages. This one is kept unread.`,
);
const TEXT_TOO_LARGE = fail(
  'tooLarge',
  'A note holds 5 MB of text at most. This file is kept unread.',
);
const NOT_UTF8 = fail(
  'notUtf8',
  'This file is not UTF-8 text, so it is kept unread. Save it as UTF-8 and share it again.',
);

export interface Finding extends LaidOut {
  fields?: FieldChanges;
}

/** Says what it is about to do before each slow step, so that other jobs get a turn in between. */
export type Steps<Value> = AsyncGenerator<JobProgress & { until?: Promise<unknown> }, Value, void>;

export type Reading = Steps<Result<Finding>>;

const untitled = (text: string): LaidOut => ({ title: '', text, textUnderTitle: text });

const underHeading = (heading: string, text: string) => text && `## ${heading}\n\n${text}`;

/** One after another, under the first title among them. */
export function joinFindings(findings: LaidOut[], between = '\n\n'): LaidOut {
  const join = (texts: string[]) => texts.filter(Boolean).join(between);
  const titled = findings.find(({ title }) => title);
  const rest = findings.map((found) => (found === titled ? found.textUnderTitle : found.text));
  return {
    title: titled?.title ?? '',
    text: join(findings.map(({ text }) => text)),
    textUnderTitle: join(rest),
  };
}

/** Draws and reads each view of a file. The first is kept as its cover. */
async function* readViews(
  { textReader, files }: Device,
  file: string,
  views: { noun: string; count: number; draw(place: number, to: string): Promise<void> },
): Steps<{ found: LaidOut[]; fields: FieldChanges }> {
  const cover = `${folderOf(file)}cover.jpg`;
  const scratch = `${folderOf(file)}reading.jpg`;
  const { noun, count, draw } = views;
  const found: LaidOut[] = [];
  try {
    for (let place = 0; place < count; place++) {
      yield { label: `Reading ${noun} ${place + 1} of ${count}…`, fraction: place / count };
      const picture = place === 0 ? cover : scratch;
      await draw(place, picture);
      found.push(layOut(await textReader.read(picture)));
    }
  } finally {
    await files.remove(scratch);
  }
  return { found, fields: count > 0 ? { images: [cover] } : {} };
}

export async function* readPages(device: Device, pdf: string): Reading {
  const count = await device.textReader.countPages(pdf);
  if (count > MAX_PAGES) return TOO_MANY_PAGES;
  const draw = (page: number, to: string) => device.textReader.drawPage(pdf, page, to);
  const { found, fields } = yield* readViews(device, pdf, { noun: 'page', count, draw });
  return succeed({ ...joinFindings(found), fields });
}

export async function* readFrames(device: Device, video: string): Reading {
  const durationMs = await device.textReader.measureVideo(video);
  const count = Math.min(Math.ceil(durationMs / FRAME_EVERY_MS), MAX_FRAMES);
  const draw = (place: number, to: string) =>
    device.textReader.drawFrame(video, (durationMs * (place + 0.5)) / count, to);
  const { found, fields } = yield* readViews(device, video, { noun: 'frame', count, draw });
  // A caption stays up for many frames.
  const lines = new Set(found.flatMap(({ text }) => text.split('\n')).filter(Boolean));
  const text = underHeading('On screen', [...lines].join('\n'));
  return succeed({ ...untitled(text), title: joinFindings(found).title, fields });
}

/** A long video takes minutes to hear, so the queue goes on with other work until then. */
export async function* readSpeech(hearing: Promise<Result<string>>): Reading {
  yield { label: HEARING, until: hearing };
  const heard = await hearing;
  if (!heard.ok) return heard;
  return succeed(untitled(underHeading('Speech', heard.value.replace(/.+/g, toMarkup))));
}

export async function readTextFile({ files }: Device, file: string): Promise<Result<Finding>> {
  if (((await files.stat(file))?.size ?? 0) > MAX_NOTE_BYTES) return TEXT_TOO_LARGE;
  const whole = decodeText(await files.read(file));
  // UTF-16 without a byte order mark passes for UTF-8 that is half zeros.
  if (whole === null || whole.includes('\0')) return NOT_UTF8;
  const unix = withUnixLineEnds(whole);
  const { head, fields } = splitFile(unix);
  const text = unix
    .slice(head.length)
    .replace(/^\s*\n/, '')
    .trimEnd();
  const [heading = '', title = ''] = /^#{1,6}[ \t]+(.*\S)\s*/.exec(text) ?? [];
  const textUnderTitle = text.slice(heading.length);
  return succeed({ title, text, textUnderTitle, fields: pick(fields, ['tags', 'aliases']) });
}
