import { uniqBy } from 'es-toolkit/array';
import type { FileForm } from '@/types/capture';
import type { NewNote } from '@/types/library';
import { oneLine, toMarkup } from '../../text/toMarkup';
import { titleOfFile } from '../attachments';
import { datedTitle, inParagraphs, shortTitle } from '../noteText';
import { toBeRead } from '../reading/fields';
import { linkIn } from './links';
import type { SharedFile, WaitingShare } from './waiting';

const OPENING_LINES = 10;

const PARTS_TO_READ: Record<Exclude<FileForm, 'picture'>, string[]> = {
  pdf: ['pages'],
  video: ['speech', 'frames'],
  recording: ['speech'],
  text: ['text'],
  other: [],
};

export interface PlannedNote {
  note: NewNote;
  /** Becomes a meeting instead, unless it cannot be imported. */
  recording?: SharedFile;
}

type Content = Pick<NewNote, 'body' | 'fields'>;

function ofWords(share: WaitingShare): Content {
  const link = linkIn(share);
  const comment = share.comment.trim();
  const words = link ? link.words : share.text.trim();
  const lines = words.split(/[\r\n]/, OPENING_LINES);
  const opening = shortTitle(lines.find((line) => /[\p{L}\p{N}]/u.test(line)) ?? '');
  // A short first line is a title already. A long one would hide the text from its row.
  const lent = opening === lines[0] ? '' : opening;
  const title = (link ? link.title : oneLine(share.title)) || lent;
  const address = link && !words.includes(link.url) ? link.url : '';
  const parts = title ? [`# ${toMarkup(title)}`, comment, words] : [words, comment];
  return { body: inParagraphs(...parts, address) };
}

function ofFiles(share: WaitingShare, first: SharedFile, paths: string[]): Content {
  const { form, name, path, mimeType } = first;
  const title =
    form === 'picture'
      ? datedTitle(paths.length > 1 ? 'Pictures' : 'Picture', share.receivedAt)
      : toMarkup(form === 'other' ? name : titleOfFile(name)) || 'Untitled';
  const fields =
    form === 'picture'
      ? { images: paths, ...toBeRead([...paths], title) }
      : { file: path, fileType: mimeType ?? undefined, ...toBeRead(PARTS_TO_READ[form], title) };
  return { fields, body: inParagraphs(`# ${title}`, share.comment.trim(), share.text.trim()) };
}

/** One note for a share's words or pictures, and one for each other file. */
export function planNotes(share: WaitingShare): PlannedNote[] {
  const source = { sourceApp: share.sourceApp ?? undefined, sourceUrl: linkIn(share)?.url };
  const noteOf = (id: string, { body, fields }: Content): NewNote => ({
    id,
    kind: 'saved',
    createdAt: share.receivedAt,
    body: `${body}\n`,
    fields: { ...source, ...fields },
  });

  const copied = share.files.filter(({ problem }) => !problem);
  if (copied.length === 0) {
    return share.text.trim() ? [{ note: noteOf(share.id, ofWords(share)) }] : [];
  }
  return uniqBy(copied, ({ noteId }) => noteId).map((first) => {
    const paths = copied.filter(({ noteId }) => noteId === first.noteId).map(({ path }) => path);
    const note = noteOf(first.noteId, ofFiles(share, first, paths));
    return { note, recording: first.form === 'recording' ? first : undefined };
  });
}
