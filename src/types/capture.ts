import type { Signal, Unsubscribe } from './signal';
import type { OutsideFile } from './system';

/** Pixels from the picture's top left corner. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface TextLine extends Box {
  text: string;
  /** From 0 to 1. */
  confidence: number;
}

export interface PictureText {
  width: number;
  height: number;
  /** In no particular order. */
  lines: TextLine[];
}

/** Paths are in the app's own storage. Each call throws on a file that it cannot open. */
export interface TextReader {
  read(picture: string): Promise<PictureText>;
  countPages(pdf: string): Promise<number>;
  /** Writes a JPEG of a page, counted from 0, into a folder that exists. */
  drawPage(pdf: string, page: number, to: string): Promise<void>;
  /** Its length in milliseconds. */
  measureVideo(video: string): Promise<number>;
  drawFrame(video: string, atMs: number, to: string): Promise<void>;
}

export interface Screenshot {
  /** Unique in this phone's photo library only. */
  id: string;
  takenAt: number;
}

export interface PickedPicture extends OutsideFile {
  /** The same as its `Screenshot.id` where the picker tells it. */
  id: string;
  takenAt: number | null;
}

/** Only `pick` works without full photo access. */
export interface PhotoLibrary {
  /** It may repeat, and says nothing of what changed. */
  changed: Signal;
  screenshotsSince(time: number): Promise<Screenshot[]>;
  /** Throws when it has been deleted, or is only in the cloud. */
  fileOf(id: string): Promise<Pick<OutsideFile, 'uri' | 'name'>>;
  /** Empty when the user cancels. */
  pick(): Promise<PickedPicture[]>;
}

export const FILE_FORMS = ['picture', 'pdf', 'video', 'recording', 'text', 'other'] as const;

export type FileForm = (typeof FILE_FORMS)[number];

export interface IncomingShare {
  /** Words, an address, or both. */
  text: string;
  /** A page's title and description, as the sharing app gave them. */
  title: string;
  description: string;
  files: OutsideFile[];
  sourceApp: string | null;
}

export interface CaptureDevice {
  textReader: TextReader;
  photos: PhotoLibrary;
  /** Hands over each share once, starting with the one that launched the app. */
  onShare(receive: (share: IncomingShare) => void): Unsubscribe;
  /** Deletes the temporary copies that the system made of shared or picked files. */
  discardCopies(uris: string[]): Promise<void>;
}
