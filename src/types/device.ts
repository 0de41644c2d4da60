import type { Billing } from './billing';
import type { CalendarDevice } from './calendar';
import type { CaptureDevice } from './capture';
import type { HandsFreeDevice } from './handsFree';
import type { Intelligence } from './intelligence';
import type { ListenDevice } from './listen';
import type { LockDevice } from './lock';
import type { PlaybackDevice } from './playback';
import type { AppFiles, DatabaseFile, KeyValueStore, Vaults } from './storage';
import type { Clock, Lifecycle, Locale, Permissions, SystemUi } from './system';
import type { VoiceDevice } from './voice';

/** What every feature needs of the phone. */
export interface BaseDevice {
  vaults: Vaults;
  files: AppFiles;
  database: DatabaseFile;
  keyValues: KeyValueStore;
  clock: Clock;
  lifecycle: Lifecycle;
  permissions: Permissions;
  systemUi: SystemUi;
  locale(): Locale;
  /** A random UUID. */
  newId(): string;
}

/** Everything that touches the phone. An entry builds one and hands it to `createServices`. */
export interface Device
  extends
    BaseDevice,
    ListenDevice,
    PlaybackDevice,
    VoiceDevice,
    CaptureDevice,
    CalendarDevice,
    HandsFreeDevice,
    LockDevice {
  intelligence: Intelligence;
  billing: Billing;
}
