import type { BaseDevice } from '@/types/device';
import type { Index } from '@/types/queue';
import type { Vault } from '@/types/storage';
import type { Activity } from '../activity';
import type { Serial } from '../serial';
import type { Catalog } from './catalog';

/** What the code that keeps the files and the index in step has in common. */
export interface Shelf {
  device: BaseDevice;
  activity: Activity;
  index: Index;
  catalog: Catalog;
  vault(): Vault;
  /** Writes and a scan's batches take turns, so neither sees the other half done. */
  inTurn: Serial;
}
