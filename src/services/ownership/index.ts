import type { Core } from '../core';
import { EXPORT_FOLDER, exportAll, type ExportOptions } from './exportAll';
import { wipe, type WipeOptions } from './wipe';

/** Taking everything out, and removing everything. Both work without a subscription. */
export function createOwnership(core: Core) {
  // The app that an export was shared to may read it late, so it stays until the next launch.
  core.inBackground(core.device.files.remove(EXPORT_FOLDER));
  return {
    exportAll: (options: ExportOptions) => exportAll(core, options),
    wipe: (options: WipeOptions) => wipe(core, options),
  };
}
