import { succeed, type Result } from '@/types/result';
import type { Vault } from '@/types/storage';
import type { Core } from '../core';
import { isOurNote } from '../notes/ingest';
import { TRASH } from '../notes/trash';
import { storageFailure } from '../storageFailure';

export interface WipeOptions {
  /** A picked folder may be synced to other devices, so by default it is only disconnected. */
  deleteFromPickedFolder: boolean;
}

/** Each file is judged by what it holds now, since the index may be behind. */
async function removeOurNotes(vault: Vault) {
  for (const file of [...(await vault.list()), ...(await vault.list(TRASH))]) {
    if (await isOurNote(vault, file)) await vault.remove(file.path);
  }
}

async function removeEverything(core: Core, { deleteFromPickedFolder }: WipeOptions) {
  const { device, folder, settings, subscription, index } = core;
  const pickedVault = deleteFromPickedFolder && folder.state.getState().location && folder.vault();
  // An unreachable folder stops the wipe before anything has gone.
  if (pickedVault) await pickedVault.list(TRASH);
  core.queue.interrupt();
  for (const step of core.wipeSteps) await step();
  if (pickedVault) await removeOurNotes(pickedVault);

  const appFolder = device.vaults.open(null);
  await removeOurNotes(appFolder);
  for (const { path } of await appFolder.list(TRASH)) await appFolder.remove(path);
  await device.files.remove('');

  // The subscription is the store's record, and must not be lost to a wipe made offline.
  const entitlement = subscription.entitlement.getState();
  await settings.clear();
  await subscription.entitlement.set(entitlement);
  await folder.scanned();
  await index.reset();
  await device.vaults.forgetPickedFolders();
}

export const wipe = (core: Core, options: WipeOptions): Promise<Result<void>> =>
  core.queue.holdFor(() => removeEverything(core, options)).then(succeed, storageFailure);
