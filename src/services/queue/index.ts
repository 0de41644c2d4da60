import { omit } from 'es-toolkit/object';
import { createStore } from 'zustand/vanilla';
import type { Notes } from '@/types/library';
import type { Note } from '@/types/note';
import type { JobContext, JobKind, JobOutcome, JobProgress, Queue } from '@/types/queue';
import { onComingToFront } from '../lifecycle';
import type { Shelf } from '../notes/shelf';
import { coalesce } from '../serial';
import { storageFailure } from '../storageFailure';
import { createJobTable } from './jobTable';

const FIRST_BACKOFF_MS = 2000;
const LONGEST_BACKOFF_MS = 5 * 60_000;
const MAX_THROWS = 3;

interface Worker {
  kind: JobKind;
  /** Set while the whole kind waits; calling it cancels the timer, if there is one. */
  resting: (() => void) | null;
  busyCount: number;
  throwCount: number;
  /** Revisions of the notes whose job said `later`. */
  postponed: number[];
}

export function createQueue(
  { device: { clock, lifecycle }, activity, index }: Pick<Shelf, 'device' | 'activity' | 'index'>,
  notes: Notes,
) {
  const kinds: JobKind[] = [];
  /** The worker that ran last stands last, so the kinds of a lane take turns. */
  let workers: Worker[] = [];
  const table = createJobTable(index, kinds);
  const progress = createStore<Record<string, JobProgress>>(() => ({}));
  const holds = new Set<Promise<unknown>>();
  let running: { id: string; abort(): void } | null = null;

  const interrupt = () => running?.abort();

  function clearProgress({ id }: Note) {
    if (id in progress.getState()) progress.setState(omit(progress.getState(), [id]), true);
  }

  function backOff(worker: Worker) {
    const delay = Math.min(FIRST_BACKOFF_MS * 2 ** worker.busyCount++, LONGEST_BACKOFF_MS);
    worker.resting = clock.after(delay, () => {
      worker.resting = null;
      nudge();
    });
  }

  async function attempt(worker: Worker, note: Note): Promise<JobOutcome> {
    const controller = new AbortController();
    const context: JobContext = {
      signal: controller.signal,
      report: (step) => progress.setState({ [note.id]: step }),
      commit: (work) =>
        index.transaction(async (sql) => {
          const unchanged = 'SELECT 1 FROM notes WHERE revision = ? AND fault IS NULL';
          if ((await sql.query(unchanged, [note.revision])).length > 0) await work(sql);
        }),
    };
    running = { id: note.id, abort: () => controller.abort() };
    try {
      const outcome = await worker.kind.run(note, context);
      worker.throwCount = 0;
      if (!controller.signal.aborted) return outcome;
      clearProgress(note);
      return 'more';
    } catch (error) {
      worker.throwCount = (worker.throwCount + 1) % MAX_THROWS;
      return worker.throwCount === 0 ? storageFailure(error) : 'busy';
    } finally {
      running = null;
    }
  }

  async function settle(worker: Worker, note: Note, outcome: JobOutcome) {
    if (outcome !== 'more' && outcome !== 'later') clearProgress(note);
    if (outcome === 'busy') return backOff(worker);
    worker.busyCount = 0;
    if (outcome === 'unavailable') worker.resting = () => undefined;
    else if (outcome === 'later') worker.postponed.push(note.revision);
    else if (outcome !== 'more') {
      if (outcome !== 'done' && note.status === 'processing') {
        const fields = { status: 'failed', problem: outcome.message } as const;
        const marked = await notes.update(note.id, () => ({ fields }), { underWay: true });
        if (!marked.ok && marked.reason === 'storage') return backOff(worker);
      }
      await table.finish(worker.kind.name, note.revision);
    }
  }

  let wakeCount = 0;
  async function runNext(): Promise<boolean> {
    const inLane = (lane: JobKind['lane']) => workers.filter(({ kind }) => kind.lane === lane);
    const lull = activity.nextLull();
    void lull?.then(nudge);
    for (const worker of [...inLane('awaited'), ...(lull ? [] : inLane('indexing'))]) {
      if (worker.resting) continue;
      try {
        const note = await table.next(worker.kind.name, worker.postponed);
        if (!note) continue;
        if (holds.size > 0) return false;
        // A tap may have come while the note was being read.
        if (worker.kind.lane === 'indexing' && activity.nextLull()) return true;
        workers = [...workers.filter((other) => other !== worker), worker];
        const wakesBefore = wakeCount;
        const outcome = await attempt(worker, note);
        // What it would wait for may have come while it ran.
        const wasWoken =
          wakeCount > wakesBefore && (outcome === 'later' || outcome === 'unavailable');
        await settle(worker, note, wasWoken ? 'more' : outcome);
      } catch {
        // The index failed, and the job's row is still there to try again.
        backOff(worker);
      }
      return true;
    }
    return false;
  }

  const work = coalesce(async () => {
    while (holds.size === 0 && (await runNext()));
  });
  let lastRun = Promise.resolve();
  function nudge() {
    lastRun = work();
  }

  function wake() {
    wakeCount++;
    for (const worker of workers) {
      worker.resting?.();
      Object.assign(worker, { resting: null, busyCount: 0, postponed: [] });
    }
    nudge();
  }

  onComingToFront(lifecycle, wake);
  index.emptied.subscribe(interrupt);
  notes.changed.subscribe(({ removed }) => {
    if (removed.some(({ id }) => id === running?.id)) interrupt();
    nudge();
  });

  const queue: Queue = {
    progress,
    wake,
    interrupt,
    countWaiting: table.count,
    register(kind) {
      kinds.push(kind);
      workers.push({ kind, resting: null, busyCount: 0, throwCount: 0, postponed: [] });
    },
    async redo(name) {
      for (const kind of kinds) if (kind.name === name) await table.refill(kind);
      wake();
    },
    holdFor(start) {
      const held = start().finally(() => {
        holds.delete(held);
        nudge();
      });
      holds.add(held);
      return held;
    },
    async drained() {
      for (let awaited; awaited !== lastRun || holds.size > 0;) {
        await Promise.allSettled([(awaited = lastRun), ...holds]);
      }
    },
  };
  return { queue, jobIndexer: table.indexer };
}
