import type { Device } from '@/types/device';
import type { Draft, Links, Notes, NotesFolder } from '@/types/library';
import type { Note } from '@/types/note';
import type { Index, Indexer, Queue } from '@/types/queue';
import { watchActivity, type Activity } from './activity';
import { openIndex } from './index/openIndex';
import { within } from './lifecycle';
import { openCatalog } from './notes/catalog';
import { openDraft } from './notes/draft';
import { createFolder } from './notes/folder';
import { createLinks, linkIndexer } from './notes/links';
import { sweepReleasedMedia } from './notes/media';
import { createNoteReader } from './notes/noteRows';
import { createRenamer } from './notes/rename';
import { createSaving } from './notes/saving';
import { createSearch } from './notes/search';
import { createRemove } from './notes/trash';
import { createWritePath } from './notes/writePath';
import { createQueue } from './queue';
import { createSerial } from './serial';
import { loadSettings, type Settings } from './settings';
import { loadSubscription, type Subscription } from './subscription';

const HEAD_START_MS = 1000;

/** What every feature is built on. */
export interface Core {
  device: Device;
  settings: Settings;
  subscription: Subscription;
  activity: Activity;
  index: Index;
  queue: Queue;
  folder: NotesFolder;
  notes: Notes;
  links: Links;
  openDraft(note: Note | null): Draft;
  /** A job that would change this note's body should wait, or its edit would cross the user's. */
  isBeingTypedIn(id: string): boolean;
  /** Features add their indexers and jobs as they are created, before the first scan. */
  addIndexer(indexer: Indexer): void;
  /** Has the first scan wait a moment for work that someone is waiting on. */
  beforeLaunch(work: Promise<unknown>): void;
  /** Runs a chore once the first scan has ended. */
  afterLaunch(chore: () => Promise<unknown>): void;
  /** Steps that undo what a feature made outside the app's storage. A wipe runs them first. */
  wipeSteps: (() => Promise<unknown>)[];
  /** Follows work that nobody awaits. It must be safe to lose: a failure is only logged. */
  inBackground(work: Promise<unknown>): void;
  /** Resolves when scans, background work and the queue have all come to rest. */
  settled(): Promise<void>;
}

export async function createCore(device: Device): Promise<{ core: Core; launch(): void }> {
  const [settings, index] = await Promise.all([
    loadSettings(device.keyValues),
    openIndex(device.database),
  ]);
  const [subscription, catalog] = await Promise.all([
    loadSubscription(device, settings),
    openCatalog(index, device.clock),
  ]);
  const isSubscribed = subscription.isActive;

  const activity = watchActivity(device);
  const parts = { device, activity, index, catalog, inTurn: createSerial() };
  const folder = createFolder(parts, settings);
  const shelf = { ...parts, vault: folder.vault };
  const writes = createWritePath(shelf, folder, isSubscribed);
  const renamer = createRenamer(shelf, writes, settings);
  const saving = createSaving(shelf, writes, renamer);
  const notes: Notes = {
    ...createNoteReader(index),
    changed: catalog.changed,
    search: createSearch(index),
    create: saving.create,
    update: saving.update,
    retry: saving.retry,
    remove: createRemove(shelf, writes),
  };
  const { queue, jobIndexer } = createQueue(parts, notes);
  [linkIndexer, jobIndexer].forEach(catalog.addIndexer);

  const urgent: Promise<unknown>[] = [];
  const chores: (() => Promise<unknown>)[] = [
    renamer.resume,
    // With the folder out of reach, nobody can tell which media is still in use.
    async () => folder.state.getState().problem ?? sweepReleasedMedia(device, index),
  ];
  const unfinished = new Set<Promise<unknown>>();
  function inBackground(work: Promise<unknown>) {
    const followed = work.catch(console.warn).finally(() => unfinished.delete(followed));
    unfinished.add(followed);
  }

  const openDrafts = new Set<Draft>();
  const core: Core = {
    device,
    settings,
    subscription,
    activity,
    index,
    queue,
    folder,
    notes,
    inBackground,
    links: createLinks(shelf, notes, folder),
    openDraft: (note) =>
      openDraft({ device, notes, saving, renamer, isSubscribed, openDrafts }, note),
    isBeingTypedIn: (id) =>
      [...openDrafts].some(
        (draft) => draft.state.getState().note?.id === id && draft.isBeingTypedIn(),
      ),
    addIndexer: catalog.addIndexer,
    wipeSteps: [],
    beforeLaunch: (work) => void urgent.push(work),
    afterLaunch: (chore) => void chores.push(chore),
    async settled() {
      do {
        await Promise.all(unfinished);
        await folder.scanned();
        await activity.nextLull();
        await queue.drained();
      } while (unfinished.size > 0);
    },
  };

  async function scanThenDoChores() {
    await within(device.clock, HEAD_START_MS, Promise.allSettled(urgent));
    await folder.scanned();
    for (const chore of chores) inBackground(chore());
  }

  return { core, launch: () => inBackground(queue.holdFor(scanThenDoChores)) };
}
