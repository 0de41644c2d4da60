import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { FolderState, NotesFolder } from '@/types/library';
import { succeed } from '@/types/result';
import type { Unsubscribe } from '@/types/signal';
import { onComingToFront } from '../lifecycle';
import { coalesce, createSerial } from '../serial';
import type { Settings } from '../settings';
import { storageFailure } from '../storageFailure';
import { MID_SAVE_MS } from './ingest';
import { copyNotes } from './relocate';
import { scanVault } from './scan';
import type { Shelf } from './shelf';

const locationSchema = z.object({ handle: z.string(), name: z.string() }).nullable();

export function createFolder(parts: Omit<Shelf, 'vault'>, settings: Settings): NotesFolder {
  const { device, index, inTurn } = parts;
  const location = settings.define('vaultLocation', locationSchema, null);
  const state = createStore<FolderState>(() => ({
    location: location.getState(),
    progress: null,
    problem: null,
  }));
  const report = (progress: FolderState['progress']) => state.setState({ progress });
  const vault = () => device.vaults.open(location.getState());
  // The folder must not change under a scan.
  const alone = createSerial();
  let looks = 0;
  let cancelNextLook: Unsubscribe | undefined;

  const scan = coalesce(() =>
    alone(async () => {
      try {
        const folderKey = location.getState()?.handle ?? '';
        const lookAgain = await scanVault({ ...parts, vault }, folderKey, report);
        cancelNextLook?.();
        // A download may wait a long time for a connection.
        if (lookAgain) cancelNextLook = device.clock.after(MID_SAVE_MS * 2 ** looks++, rescan);
        else looks = 0;
        state.setState({ progress: null, problem: null });
      } catch (error) {
        state.setState({ progress: null, problem: storageFailure(error).message });
      }
    }),
  );
  let lastScan: Promise<void> | undefined;
  const rescan = () => (lastScan = scan());

  async function scanned() {
    lastScan ??= scan();
    for (let awaited; awaited !== lastScan;) await (awaited = lastScan);
  }

  index.emptied.subscribe(rescan);
  onComingToFront(device.lifecycle, rescan);
  location.subscribe((now) => {
    state.setState({ location: now });
    void rescan();
  });

  const switchTo: NotesFolder['changeLocation'] = async (to, { bringNotes }) => {
    const target = device.vaults.open(to);
    // Refuses an unreachable folder before anything changes.
    await target.stat('.trash');
    const oursOnly = location.getState() !== null;
    const copied = bringNotes
      ? await copyNotes({ from: vault(), to: target, oursOnly, moveId: device.newId(), report })
      : null;
    if (copied && !copied.ok) return copied;
    await location.set(to);
    // The move has happened; an original that cannot be removed is only a spare copy.
    await copied?.value().catch(() => undefined);
    return succeed(undefined);
  };

  return {
    state,
    vault,
    rescan,
    scanned,
    async changeLocation(to, options) {
      const result = await alone(() => inTurn(() => switchTo(to, options))).catch(storageFailure);
      report(null);
      await scanned();
      return result;
    },
  };
}
