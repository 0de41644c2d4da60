import { upperFirst } from 'es-toolkit/string';
import type { Command, Reply, SayOptions } from '@/types/assistant';
import type { ReminderInput } from '@/types/calendar';
import { fail, type Failure } from '@/types/result';
import { refusal } from '../assistant/refusal';
import type { Core } from '../core';
import { READ_ONLY } from '../subscription';
import { oneLine } from '../text/toMarkup';
import { readReminder } from './reminderFile';
import type { Reminders } from './reminders';
import type { Schedule } from './schedule';
import { findWhen, type When } from './spoken/findWhen';
import {
  AROUND_TITLE,
  ASKS_TO_RECALL,
  NEW_SUBJECT,
  REQUESTS,
  TASK_START,
  TASKS_OWN_TIME,
  UNSUPPORTED_REPEAT,
} from './spoken/requests';
import { spokenTiming } from './wording';

const MAX_REQUEST_LENGTH = 500;

const TOO_LONG = fail(
  'tooLong',
  `A spoken reminder can be ${MAX_REQUEST_LENGTH} characters at most. Say it more briefly.`,
);
const NO_DATE = fail(
  'noDate',
  'I didn’t catch a day or a time, so nothing was set. Try “tomorrow at 5”.',
);
const NO_TITLE = fail('title', 'I didn’t catch what it is about, so nothing was set.');
const ODD_REPEAT = fail(
  'repeat',
  'A reminder can repeat every day, on one day a week or on one date a month, so nothing was set.',
);

const SILENCED = ' Notifications are off, so it will not ring until you turn them on in Calendar.';

const WORDS = {
  reminder: {
    when: 'When should I remind you?',
    what: 'What should I remind you about?',
    done: (timing: string) => `I’ll remind you ${timing}`,
  },
  event: {
    when: 'When is it?',
    what: 'What is the event called?',
    done: (timing: string) => `It’s in your calendar ${timing}`,
  },
};

interface Request extends Pick<ReminderInput, 'type' | 'title'> {
  when: When | null;
  saidAt: number;
}

const refuse = (failure: Failure): Reply => refusal('remind', failure);
const askBack = (text: string, resume: Reply['resume']): Reply => ({ did: 'remind', text, resume });
const tidy = (words: string) => upperFirst(words.replace(AROUND_TITLE, ''));

function objectionTo(words: string): Failure | null {
  if (words.length > MAX_REQUEST_LENGTH) return TOO_LONG;
  return UNSUPPORTED_REPEAT.test(words) ? ODD_REPEAT : null;
}

export function createCalendarCommand(
  { device, notes, subscription }: Core,
  reminders: Reminders,
  schedule: Schedule,
): Command {
  const whenIn = (words: string, now: number, task?: string) =>
    findWhen(words, now, device.locale().language, task);
  const timeOf = ({ saidAt }: SayOptions) => saidAt ?? device.clock.now();

  function understand(words: string, now: number): Pick<Request, 'title' | 'when'> {
    for (const { index } of words.matchAll(TASK_START)) {
      const task = words.slice(index);
      const leading = whenIn(words.slice(0, index), now, task);
      if (!leading || tidy(leading.rest)) continue;
      // The task can only add what the opening left out: "at 5 to call mum tomorrow".
      const more = whenIn(task.replace(TASKS_OWN_TIME, ''), now);
      if (more && !(more.hasDay && leading.hasDay) && !(more.hasClock && leading.hasClock)) break;
      return { when: leading, title: tidy(task) };
    }
    const when = whenIn(words, now);
    return { when, title: tidy(when?.rest ?? words) };
  }

  async function carryOut(request: Request, options: SayOptions): Promise<Reply> {
    const { type, title, when, saidAt } = request;
    const goOn =
      (add: (words: string, now: number) => Partial<Request> | Failure): Reply['resume'] =>
      async (words, next) => {
        const added = objectionTo(words) ?? add(words, timeOf(next));
        return 'ok' in added
          ? refuse(added)
          : carryOut({ ...request, ...added }, { ...options, ...next });
      };

    if (!title) {
      const withTitle = goOn((words, now) => {
        const more = when ? { title: tidy(words) } : understand(words, now);
        return more.title ? more : NO_TITLE;
      });
      return askBack(WORDS[type].what, withTitle);
    }
    const hasPassed = when?.repeat === 'none' && when.dueAt < saidAt;
    if (!when || hasPassed) {
      const withTime = goOn((words, now) => {
        const answer = whenIn(words, now);
        return answer && !NEW_SUBJECT.test(words) ? { when: answer } : NO_DATE;
      });
      return askBack(`${hasPassed ? 'That time has passed. ' : ''}${WORDS[type].when}`, withTime);
    }

    const saved = await reminders.add(
      { type, title, dueAt: when.dueAt, repeat: when.repeat },
      { noteId: options.noteId, askedAt: saidAt },
    );
    if (!saved.ok) return refuse(saved);
    // A request delivered twice reports the time that was stored the first time.
    const stored = readReminder(saved.value);
    if (!stored.ok) return refuse(stored);
    const warning = (await schedule.obstacle()) === 'notifications' ? SILENCED : '';
    return {
      did: 'remind',
      text: `${WORDS[type].done(spokenTiming(stored.value, device.clock.now()))}: ${stored.value.title}.${warning}`,
      note: saved.value,
      dueAt: stored.value.dueAt,
      undo: () => notes.remove(saved.value.id),
    };
  }

  return async (text, options) => {
    const said = oneLine(text);
    if (ASKS_TO_RECALL.test(said)) return null;
    for (const { pattern, type, needsTime } of REQUESTS) {
      const words = pattern.exec(said)?.slice(1).join(' ').trim();
      if (words === undefined) continue;
      const objection = objectionTo(words);
      if (objection) return refuse(objection);
      const saidAt = timeOf(options);
      const request = { type, saidAt, ...understand(words, saidAt) };
      if (needsTime && (request.when?.dueAt ?? 0) < saidAt) return null;
      return subscription.isActive() ? carryOut(request, options) : refuse(READ_ONLY);
    }
    return null;
  };
}
