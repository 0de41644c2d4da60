import { uniqBy } from 'es-toolkit/array';
import { createStore } from 'zustand/vanilla';
import type { Note } from '@/types/note';
import { succeed, type Result } from '@/types/result';
import type { Core } from '../../core';
import { onLeavingFront } from '../../lifecycle';
import type { Listen } from '../../listen';
import { mediaFolderOf } from '../../notes/media';
import { createSerial } from '../../serial';
import { storageFailure } from '../../storageFailure';
import { READ_ONLY } from '../../subscription';
import { titleOfFile } from '../attachments';
import { planNotes, type PlannedNote } from './notes';
import {
  copyFile,
  forgetWaiting,
  loadWaiting,
  storeWaiting,
  toWaiting,
  type WaitingShare,
} from './waiting';

/** A share is on disk from the moment it arrives until it is saved or discarded. */
export function createShares(core: Core, listen: Listen) {
  const { device, notes } = core;
  const { files } = device;
  /** The oldest first. */
  const waiting = createStore<WaitingShare[]>(() => []);
  const copies = new Map<string, Promise<unknown>>();
  const inTurn = createSerial();
  /** A discard during a save would take the files from under it. */
  const oneChoiceAtATime = createSerial();

  const find = (id: string) => waiting.getState().find((share) => share.id === id);
  const change = (id: string, changes: Partial<WaitingShare>) =>
    waiting.setState(
      (all) => all.map((one) => (one.id === id ? { ...one, ...changes } : one)),
      true,
    );

  /** With the phone full, the share still waits in memory, and Save says what is wrong. */
  const store = (id: string) =>
    inTurn(async () => {
      const share = find(id);
      if (share) await storeWaiting(files, share);
    }).catch(storageFailure);

  const forget = (id: string) =>
    inTurn(async () => {
      await forgetWaiting(files, id);
      copies.delete(id);
      waiting.setState((all) => all.filter((share) => share.id !== id), true);
    });

  async function copyIn(id: string) {
    await store(id);
    const { isCopied = true, files: shared = [] } = find(id) ?? {};
    if (isCopied) return;
    const copied = [];
    for (const file of shared) copied.push(await copyFile(files, file));
    change(id, { files: copied, isCopied: true });
    await store(id);
    core.inBackground(device.discardCopies(shared.map(({ uri }) => uri)));
  }

  function admit(shares: WaitingShare[]) {
    const fresh = shares.filter(({ id }) => !find(id));
    waiting.setState((all) => [...all, ...fresh].sort((a, b) => a.receivedAt - b.receivedAt), true);
    for (const share of fresh) {
      const copying = copyIn(share.id).catch(storageFailure);
      copies.set(share.id, copying);
      core.inBackground(copying);
    }
  }

  async function saveOne(share: WaitingShare, { note, recording }: PlannedNote) {
    if (!recording) return notes.create(note, { underWay: true });
    const { noteId: id, path, name } = recording;
    const meeting = {
      id,
      path,
      title: titleOfFile(name),
      comment: share.comment,
      createdAt: share.receivedAt,
    };
    const imported = await listen.importStored(meeting, { underWay: true });
    if (imported.ok || imported.reason === 'storage') return imported;
    const fields = { ...note.fields, status: 'failed', problem: imported.message } as const;
    return notes.create({ ...note, fields }, { underWay: true });
  }

  async function save(id: string): Promise<Result<Note[]>> {
    if (!core.subscription.isActive()) return READ_ONLY;
    await Promise.all([copies.get(id), core.folder.scanned()]);
    await copyIn(id);
    const share = find(id);
    if (!share) return succeed([]);
    const saved: Note[] = [];
    for (const planned of planNotes(share)) {
      const result = await saveOne(share, planned);
      if (!result.ok) return result;
      saved.push(result.value);
    }
    await forget(id);
    return succeed(saved);
  }

  async function discard(id: string): Promise<Result<void>> {
    await Promise.all([copies.get(id), core.folder.scanned()]);
    const shared = find(id)?.files ?? [];
    core.inBackground(device.discardCopies(shared.map(({ uri }) => uri)));
    for (const { noteId } of uniqBy(shared, (file) => file.noteId)) {
      // A save that broke off may have made some of its notes.
      if (!(await notes.get(noteId))) await files.remove(mediaFolderOf(noteId));
    }
    return succeed(await forget(id));
  }

  core.inBackground(inTurn(() => loadWaiting(files)).then(admit));
  device.onShare((incoming) => admit([toWaiting(device, incoming)]));
  onLeavingFront(device.lifecycle, () =>
    waiting.getState().forEach(({ id }) => core.inBackground(store(id))),
  );
  core.wipeSteps.push(async () => {
    await Promise.all(copies.values());
    waiting.setState([], true);
  });

  return {
    waiting,
    setComment: (id: string, comment: string) => change(id, { comment }),
    save: (id: string) => oneChoiceAtATime(() => save(id)).catch(storageFailure),
    discard: (id: string) => oneChoiceAtATime(() => discard(id)).catch(storageFailure),
  };
}
