import { minBy, pull } from 'es-toolkit/array';
import type { Device } from '@/types/device';
import { SAMPLES_PER_MS } from '@/types/listen';
import { within } from '../lifecycle';
import { createUtterances } from './utterances';
import { encodeWav } from './wav';

export const SCRATCH_FOLDER = 'listen';
const PHRASE_PATH = `${SCRATCH_FOLDER}/phrase.wav`;
/** On top of the phrase's own length. A recogniser's first job also loads its model. */
const PATIENCE_MS = 8000;
const ABORT_PATIENCE_MS = 1000;

const URGENCY = { dictation: 0, live: 1, backlog: 2 };
type Urgency = keyof typeof URGENCY;

export interface Vocabulary {
  language: string;
  hints: string[];
}

export interface Heard {
  text: string;
  /** False when the recogniser died, hung or was stopped; `text` is then as far as it got. */
  isWhole: boolean;
}

export const NOT_HEARD: Heard = { text: '', isWhole: false };

/** Shares the phone's one recogniser: a job at a time, the most urgent first. */
export function createRecognition({ recogniser, files, clock }: Device) {
  const waiting: { urgency: Urgency; proceed(): void }[] = [];
  let isTaken = false;
  let running: { deadline: number; abort(): void } | null = null;

  async function inTurn<Value>(urgency: Urgency, work: () => Promise<Value>) {
    if (isTaken) await new Promise<void>((proceed) => waiting.push({ urgency, proceed }));
    isTaken = true;
    try {
      return await work();
    } finally {
      const next = minBy(waiting, (waiter) => URGENCY[waiter.urgency]);
      isTaken = next !== undefined;
      pull(waiting, [next]);
      next?.proceed();
    }
  }

  async function run(samples: Int16Array, vocabulary: Vocabulary): Promise<Heard> {
    await files.write(PHRASE_PATH, encodeWav(samples));
    const utterances = createUtterances();
    const controller = new AbortController();
    const { signal } = controller;
    const aborted = new Promise((resolve) => signal.addEventListener('abort', resolve));
    const patienceMs = PATIENCE_MS + samples.length / SAMPLES_PER_MS;
    running = { deadline: clock.now() + patienceMs, abort: () => controller.abort() };
    const cancelTimer = clock.after(patienceMs, running.abort);
    const job = recogniser
      .recognise({ path: PHRASE_PATH, ...vocabulary }, utterances.add, signal)
      .catch(() => 'failed');
    const outcome = await Promise.race([job, aborted]);
    cancelTimer();
    running = null;
    if (signal.aborted) await within(clock, ABORT_PATIENCE_MS, job);
    await files.remove(PHRASE_PATH);
    return { text: utterances.text(), isWhole: outcome === 'done' && !signal.aborted };
  }

  const recognition = {
    /** While this is set no job starts, because the recogniser would take the microphone. */
    isBarred: false,

    hear: (urgency: Urgency, samples: Int16Array, vocabulary: Vocabulary): Promise<Heard> =>
      inTurn(urgency, async () => (recognition.isBarred ? NOT_HEARD : run(samples, vocabulary))),

    lend: <Value>(work: () => Promise<Value>) => inTurn('dictation', work),

    /** False when no job was running. */
    abort() {
      running?.abort();
      return running !== null;
    },

    /** Timers stop in the background, so arriving audio keeps the time instead. */
    abortIfOverdue() {
      if (running && clock.now() > running.deadline) running.abort();
    },
  };
  return recognition;
}
