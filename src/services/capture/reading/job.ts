import type { NoteEdit } from '@/types/library';
import type { FieldChanges, Note } from '@/types/note';
import type { JobContext, JobKind, JobProgress } from '@/types/queue';
import { fail, succeed, type Failure } from '@/types/result';
import { StorageError } from '@/types/storage';
import type { Core } from '../../core';
import type { Listen } from '../../listen';
import { toMarkup } from '../../text/toMarkup';
import { isMediaPath } from '../../notes/media';
import { storageFailure } from '../../storageFailure';
import { keptFileOf } from '../attachments';
import { layOut } from '../layout';
import { inParagraphs } from '../noteText';
import {
  joinFindings,
  readFrames,
  readPages,
  readTextFile,
  underHeading,
  untitled,
  type Finding,
  type Reading,
  type Steps,
} from './parts';

const MISSING = fail('missing', 'Its file is not on this phone, so it cannot be read.');
const UNREADABLE: Record<string, string> = {
  pages: 'This PDF could not be read. It may be damaged or need a password.',
  frames: 'This video could not be read. It may be damaged or in an unusual format.',
};
const UNREADABLE_PICTURE = 'A picture could not be read. It may be damaged.';

interface Outcome {
  findings: Finding[];
  failures: Map<string, Failure>;
}

/** Front matter that has a note read. `parts` are picture paths, or what to read of its file. */
export const toBeRead = (parts: string[], workingTitle?: string): FieldChanges =>
  parts.length > 0 ? { status: 'processing', unread: parts, workingTitle } : {};

export const NOTHING_TO_READ: FieldChanges = {
  status: undefined,
  problem: undefined,
  unread: undefined,
  workingTitle: undefined,
};

export const isCapture = ({ kind }: Pick<Note, 'kind'>) =>
  kind === 'screenshot' || kind === 'saved';

const unreadOf = ({ fields: { unread } }: Note): string[] =>
  Array.isArray(unread) ? unread.map(String) : [];

/** Adds to what the note now says. Only a working title that nobody has changed is replaced. */
function withFindings({ body, fields }: Note, { findings, failures }: Outcome): NoteEdit {
  const { title, text, textUnderTitle } = joinFindings(findings);
  const [firstLine, ...below] = body.trim().split('\n');
  const isRetitled = title && firstLine === `# ${String(fields.workingTitle)}`;
  const parts = isRetitled
    ? [`# ${title}`, below.join('\n').trim(), textUnderTitle]
    : [body.trimEnd(), text];
  const [failure] = failures.values();
  const standing: FieldChanges = failure
    ? { status: 'failed', problem: failure.message, unread: [...failures.keys()] }
    : NOTHING_TO_READ;
  return {
    body: text ? `${inParagraphs(...parts)}\n` : undefined,
    fields: findings.reduce((all, found) => ({ ...found.fields, ...all }), standing),
  };
}

export function createReadingJob(core: Core, listen: Listen): JobKind {
  const { device, notes } = core;
  /** Readings under way, by note. After a kill they start again. */
  const underWay = new Map<string, { steps: Steps<Outcome>; outcome?: Outcome }>();
  /** Of the step that is running now. */
  let context: JobContext;
  notes.changed.subscribe(({ removed }) => removed.forEach(({ id }) => underWay.delete(id)));
  core.index.emptied.subscribe(() => underWay.clear());

  async function* readSpeech(file: string): Reading {
    const label = 'Listening for speech…';
    yield { label };
    const { signal, report } = context;
    const onProgress = (fraction: number) => report({ label, fraction });
    const heard = await listen.speechOf(file, { signal, onProgress });
    if (!heard.ok) return heard;
    return succeed(untitled(underHeading('Speech', heard.value.replace(/.+/g, toMarkup))));
  }

  async function* readPart(note: Note, part: string, progress: JobProgress): Reading {
    const file = isMediaPath(part) ? part : keptFileOf(note.fields);
    if (!file || !(await device.files.stat(file))) return MISSING;
    if (part === 'speech') return yield* readSpeech(file);
    if (part === 'text') return readTextFile(device, file);
    try {
      if (part === 'pages') return yield* readPages(device, file);
      if (part === 'frames') return yield* readFrames(device, file);
      yield progress;
      return succeed(layOut(await device.textReader.read(file)));
    } catch (error) {
      if (error instanceof StorageError) return storageFailure(error);
      return fail('unreadable', UNREADABLE[part] ?? UNREADABLE_PICTURE);
    }
  }

  async function* readAll(note: Note): Steps<Outcome> {
    const outcome: Outcome = { findings: [], failures: new Map() };
    const parts = unreadOf(note);
    for (const [place, part] of parts.entries()) {
      const what = parts.length > 1 ? `picture ${place + 1} of ${parts.length}` : 'text';
      const progress = { label: `Reading ${what}…`, fraction: place / parts.length };
      const read = yield* readPart(note, part, progress);
      if (read.ok) outcome.findings.push(read.value);
      else outcome.failures.set(part, read);
    }
    return outcome;
  }

  return {
    name: 'readCapture',
    lane: 'awaited',
    isWanted: (note) => isCapture(note) && note.status === 'processing',
    async run(note, stepContext) {
      context = stepContext;
      const reading = underWay.get(note.id) ?? { steps: readAll(note) };
      // If a step throws, the next try starts afresh.
      underWay.delete(note.id);
      const step = reading.outcome ? null : await reading.steps.next();
      if (step?.done) reading.outcome = step.value;
      else if (step) context.report(step.value);

      const { outcome } = reading;
      if (!outcome || core.isBeingTypedIn(note.id)) {
        if (!context.signal.aborted) underWay.set(note.id, reading);
        return outcome ? 'busy' : 'more';
      }
      const edit = (now: Note) => (now.status === 'processing' ? withFindings(now, outcome) : null);
      const saved = await notes.update(note.id, edit, { underWay: true });
      return saved.ok ? 'done' : saved;
    },
  };
}
