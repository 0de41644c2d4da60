import { millisecondsInWeek } from 'date-fns/constants';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Screenshot } from '@/types/capture';
import type { Note } from '@/types/note';
import { fail, succeed, type Failure, type Result } from '@/types/result';
import type { Unsubscribe } from '@/types/signal';
import type { Core } from '../../core';
import { letScreenDraw, onComingToFront, within } from '../../lifecycle';
import { coalesce } from '../../serial';
import { READ_ONLY } from '../../subscription';
import { createBacklog } from './backlog';
import { createKeeping, NOT_HANDED_OVER } from './keeping';

/** A screenshot can reach the library long after it was taken: after marking up, or by sync. */
const LOOK_BACK_MS = millisecondsInWeek;
/** Long enough to copy a day's screenshots before the first is read. */
const HEAD_START_MS = 2000;

const LIBRARY_SILENT = fail('unavailable', 'The photo library did not respond.');

const stopSchema = z.enum(['denied', 'limited', 'revoked']).nullable();

export type StopReason = NonNullable<z.infer<typeof stopSchema>>;

export function createScreenshots(core: Core) {
  const { device, subscription, settings } = core;
  const { photos, permissions, clock } = device;
  /** Null while saving is off. */
  const savingSince = settings.define('screenshotsSince', z.number().nullable(), null);
  /** When the library last held nothing unsaved. It only narrows the search. */
  const checkedAt = settings.define('screenshotsCheckedAt', z.number(), 0);
  /** Why saving turned itself off. */
  const stoppedBy = settings.define('screenshotsStoppedBy', stopSchema, null);
  /** Why some screenshots are still only in the photo library. */
  const holdUp = createStore<(Failure & { count: number }) | null>(() => null);
  const backlog = createBacklog(core);
  const keeping = createKeeping(core);
  let stopListening: Unsubscribe | undefined;

  async function turnOff() {
    await savingSince.set(null);
    stopListening?.();
    stopListening = undefined;
    holdUp.setState(null, true);
  }

  /** The queue reads the note made last first, so newest first leaves the list in order. */
  async function keepAll(shots: Screenshot[]) {
    let failure: Failure | undefined;
    const left = new Set([...shots].sort((a, b) => b.takenAt - a.takenAt));
    if (subscription.isActive()) backlog.add(shots.map(keeping.noteIdOf));
    for (const shot of left) {
      // Lets the screen draw.
      await letScreenDraw(clock);
      if (savingSince.getState() === null) break;
      const kept = subscription.isActive() ? await keeping.keep(shot) : READ_ONLY;
      if (kept.ok) left.delete(shot);
      else failure = kept;
      if (!kept.ok && kept !== NOT_HANDED_OVER) break;
    }
    backlog.finish([...left].map(keeping.noteIdOf));
    return failure ? { ...failure, count: left.size } : null;
  }

  async function findNew() {
    const startedAt = savingSince.getState();
    if (startedAt === null) return null;
    const access = await permissions.check('photos');
    if (access !== 'granted') {
      await stoppedBy.set(access === 'limited' ? 'limited' : 'revoked');
      await turnOff();
      return null;
    }
    stopListening ??= photos.changed.subscribe(look);
    await core.folder.scanned();
    const now = clock.now();
    const since = Math.max(startedAt, Math.min(checkedAt.getState(), now) - LOOK_BACK_MS);
    const copying = keepAll(await keeping.onlyNew(await photos.screenshotsSince(since)));
    await core.queue.holdFor(() => within(clock, HEAD_START_MS, copying));
    const failure = await copying;
    if (!failure) await checkedAt.set(now);
    return failure;
  }

  const sweep = coalesce(async () =>
    holdUp.setState(await findNew().catch(() => ({ ...LIBRARY_SILENT, count: 0 })), true),
  );
  function look() {
    core.inBackground(sweep());
  }

  core.afterLaunch(async () => device.lifecycle.getState().inFront && sweep());
  onComingToFront(device.lifecycle, look);
  subscription.entitlement.subscribe(() => holdUp.getState() && look());
  core.wipeSteps.push(() => turnOff().then(sweep));

  return {
    savingSince,
    stoppedBy,
    holdUp,
    progress: backlog.progress,
    lookAgain: look,
    turnOff,

    /** Asks for photo access and starts from now. If refused, `stoppedBy` says why. */
    async turnOn() {
      const access = await permissions.request('photos');
      if (access !== 'granted') return stoppedBy.set(access === 'limited' ? 'limited' : 'denied');
      await savingSince.set(savingSince.getState() ?? clock.now());
      await stoppedBy.set(null);
      look();
    },

    /** Saves pictures that the user picks. One that is already a note gives that note. */
    async addOlder(): Promise<Result<Note[]>> {
      if (!subscription.isActive()) return READ_ONLY;
      const picked = await photos.pick().catch(() => null);
      if (!picked) return NOT_HANDED_OVER;
      const results: Result<Note>[] = [];
      for (const { id, takenAt, ...file } of picked) {
        results.push(await keeping.keep({ id, takenAt: takenAt ?? clock.now() }, file));
      }
      await backlog.addUnread();
      core.inBackground(device.discardCopies(picked.map(({ uri }) => uri)));
      const saved = results.flatMap((kept) => (kept.ok ? kept.value : []));
      return results.find((kept) => !kept.ok) ?? succeed(saved);
    },
  };
}
