import type { Unsubscribe, Watchable } from './signal';

export interface Clock {
  /** Milliseconds since the epoch. The time zone is JavaScript's local one. */
  now(): number;
  /** Timers stop while the app is in the background. */
  after(ms: number, run: () => void): Unsubscribe;
}

export type Lifecycle = Watchable<{ inFront: boolean }>;

export type PermissionName = 'microphone' | 'speech' | 'notifications' | 'photos' | 'calendar';

export type PermissionState = 'undetermined' | 'granted' | 'limited' | 'denied';

export interface Permissions {
  check(name: PermissionName): Promise<PermissionState>;
  /** Shows the system's question if it may still be asked, and otherwise answers as `check`. */
  request(name: PermissionName): Promise<PermissionState>;
  openSettings(): Promise<void>;
}

export interface Locale {
  /** BCP 47, such as `en-GB`. */
  language: string;
  /** ISO 4217. */
  currency: string | null;
}

/** A file outside the app. Its address may soon expire, so copy it in at once. */
export interface OutsideFile {
  uri: string;
  name: string;
  mimeType: string | null;
  size: number | null;
}

/** What the system does for a screen. */
export interface SystemUi {
  tapFeedback(): void;
  copyText(text: string): Promise<void>;
  /** Hands a web or mail address to another app. */
  openUrl(url: string): Promise<void>;
  /** Empty when the user cancels. */
  pickFiles(mimeTypes: string[]): Promise<OutsideFile[]>;
  /** Opens the share sheet on a file in the app's own storage. */
  shareFile(path: string, mimeType: string): Promise<void>;
}

/** The entry hands in the component that takes these, since the phone's picker has no web build. */
export interface DatePickerProps {
  label: string;
  value: Date;
  onChange(value: Date): void;
}
