import type { Meeting, MeetingFiles } from '@/types/meeting';
import type { Note } from '@/types/note';
import type { JobContext, JobKind, JobOutcome, JobProgress } from '@/types/queue';
import { fail } from '@/types/result';
import type { Core } from '../../core';
import { readFacts, stageOf } from '../file/facts';
import { makeCall } from './calls';
import { hasNotes, withFreshNotes } from './keepEdits';
import { nextCallOrNotes, nextEarlyCall, type Call, type Talk } from './plan';
import { toLines } from './windows';
import { openWorksheet } from './worksheet';

export const WRITING_LABEL = 'Writing notes…';

const NOTHING_WRITTEN = fail(
  'refused',
  'The phone’s model would not write notes for this meeting. The transcript is safe.',
);

const awaitsNotes = (stage: Meeting['stage'] | null) =>
  stage === 'writing' || stage === 'needsModel';

function progressOf(call: Call): JobProgress {
  if (call.kind === 'condense') return { label: `${WRITING_LABEL} summing up`, fraction: 0.95 };
  const { part, parts } = call;
  const place = parts > 1 ? ` part ${part} of ${parts}` : '';
  return { label: WRITING_LABEL + place, fraction: (0.9 * (part - 0.5)) / parts };
}

/** Each run makes one call to the model and saves its reply, so a kill costs that call at most. */
export function createWritingJob({ device, notes }: Core, meetings: MeetingFiles): JobKind {
  /** A long transcript takes dozens of runs, and is laid out for the model once. */
  let latest: { body: string; lines: Talk['lines'] } | null = null;
  function talkOf(note: Note): Talk {
    const { transcript, language } = meetings.read(note);
    const lines = latest?.body === note.body ? latest.lines : toLines(transcript, language);
    latest = { body: note.body, lines };
    return { transcript, language, lines };
  }

  async function moveOn(
    id: string,
    edit: (meeting: Meeting) => Partial<Meeting>,
  ): Promise<JobOutcome> {
    const ifWaiting = (meeting: Meeting) => (awaitsNotes(meeting.stage) ? edit(meeting) : {});
    const saved = await meetings.update(id, ifWaiting, { underWay: true });
    return saved.ok ? 'done' : saved;
  }

  /** Nothing is saved for a meeting that was deleted or wiped while the model worked. */
  const isGone = async ({ id }: Note) => !(await notes.get(id));

  async function getAhead(note: Note): Promise<JobOutcome> {
    const talk = talkOf(note);
    const worksheet = openWorksheet(device.files, note.id);
    const sheet = await worksheet.load();
    const call = nextEarlyCall(talk, sheet);
    const outcome = call && (await makeCall(device, call, talk.language, sheet));
    if (!outcome || 'reason' in outcome || (await isGone(note))) return 'done';
    await worksheet.save(outcome);
    return 'more';
  }

  async function write(note: Note, { report }: JobContext): Promise<JobOutcome> {
    const { stage, language } = readFacts(note, device.locale().language);
    const isResting = stage === 'needsModel';
    if (isResting && !(await device.intelligence.checkAvailability(language)).ok) return 'later';
    const worksheet = openWorksheet(device.files, note.id);
    const sheet = await worksheet.load();
    const next = nextCallOrNotes(talkOf(note), sheet);
    if (!('kind' in next)) {
      const isAllGap = next.gaps.length > 0 && !hasNotes(next);
      const ending = isAllGap
        ? NOTHING_WRITTEN
        : await moveOn(note.id, (current) => ({ ...withFreshNotes(current, next), stage: 'done' }));
      if (isAllGap || ending === 'done') await worksheet.discard();
      return ending;
    }

    report(progressOf(next));
    const outcome = await makeCall(device, next, language, sheet);
    if (await isGone(note)) return 'done';
    if (!('reason' in outcome)) {
      await worksheet.save(outcome);
      return isResting ? moveOn(note.id, () => ({ stage: 'writing' })) : 'more';
    }
    if (outcome.reason === 'busy') return 'busy';
    if (isResting) return 'later';
    return outcome.reason === 'unavailable'
      ? moveOn(note.id, () => ({ stage: 'needsModel' }))
      : outcome;
  }

  return {
    name: 'meetingNotes',
    lane: 'awaited',
    isWanted(note) {
      const stage = stageOf(note);
      return note.status !== 'failed' && (stage === 'recording' || awaitsNotes(stage));
    },
    async run(note, context) {
      // Both platforms refuse or ration the model in the background.
      if (!device.lifecycle.getState().inFront) return 'unavailable';
      if (stageOf(note) !== 'recording') return write(note, context);
      // A failure here would mark the recording as failed; its next lines bring another try.
      return getAhead(note).catch(() => 'done' as const);
    },
  };
}
