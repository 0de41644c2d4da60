import type { Failure, Success } from './result';

/** All audio inside the app is mono 16-bit PCM at this rate. */
export const SAMPLE_RATE = 16_000;
export const SAMPLES_PER_MS = SAMPLE_RATE / 1000;
export const LONGEST_RECORDING_MS = 4 * 60 * 60_000;

/** A stretch of a recording. */
export interface Span {
  startMs: number;
  endMs: number;
}

export type LiveSource = 'mic' | 'systemAudio';

export type ListenNotice =
  | 'silence'
  | 'interrupted'
  | 'cannotResume'
  | 'recogniserStalled'
  | 'recogniserTookMicrophone'
  | 'callSilent'
  | 'callEnded'
  | 'ownVoiceMissing'
  | 'notSaved';

export interface ListenState {
  phase: 'idle' | 'starting' | 'recording' | 'paused' | 'interrupted' | 'stopping';
  meetingId: string | null;
  source: LiveSource;
  /** Audio saved so far, rounded down to a second. */
  elapsedMs: number;
  notices: ListenNotice[];
}

export type MicrophoneEvent =
  | { type: 'audio'; samples: Int16Array }
  /** A call, an alarm or another recorder has the microphone. */
  | { type: 'interrupted' }
  /** After either of these, audio may not come until `reopen`. */
  | { type: 'interruptionEnded' | 'routeChanged' }
  /** Stop was pressed in the system's notification. */
  | { type: 'stopRequested' };

/** While it is open, the app keeps running with the screen locked. */
export interface Microphone {
  /** False when something else holds it. `besideOtherApps` leaves their audio playing. */
  open(
    listener: (event: MicrophoneEvent) => void,
    options: { besideOtherApps: boolean },
  ): Promise<boolean>;
  /** Gets audio flowing again, beside other apps'. False while something else holds it. */
  reopen(): Promise<boolean>;
  close(): Promise<void>;
}

export type SystemAudioEvent =
  | { type: 'audio'; samples: Int16Array }
  /** Sharing was started or ended in the system's own controls. */
  | { type: 'began' | 'ended' };

/** What other apps play. What the system withholds comes as silence, or not at all. */
export interface SystemAudio {
  /** Asks the user's consent. False when it is known to be refused; iOS does not say. */
  open(listener: (event: SystemAudioEvent) => void): Promise<boolean>;
  close(): Promise<void>;
}

export type LanguageState = 'installed' | 'downloadable' | 'unsupported';

export interface SpeechLanguage {
  /** BCP 47. */
  tag: string;
  isInstalled: boolean;
}

export interface RecognitionRequest {
  /** A WAV file in the app's own storage. */
  path: string;
  language: string;
  hints: string[];
}

export interface Hypothesis {
  text: string;
  isFinal: boolean;
}

/** On-device speech recognition, one job at a time. */
export interface Recogniser {
  listLanguages(): Promise<SpeechLanguage[]>;
  /** For exactly this language and region. */
  checkLanguage(tag: string): Promise<LanguageState>;
  nameLanguage(tag: string): string;
  /** `manual` where only the system's settings can add a language. */
  downloadLanguage(tag: string): Promise<'installed' | 'started' | 'manual' | 'failed'>;
  /** Resolves once the recogniser is free again. Audio with no speech in it is `done`. */
  recognise(
    request: RecognitionRequest,
    onHypothesis: (hypothesis: Hypothesis) => void,
    signal: AbortSignal,
  ): Promise<'done' | 'failed'>;
}

export interface AudioDecoder {
  /** As the file states it; 0 when it does not. */
  durationMs: number;
  /** The next few seconds, or null at the end. It throws where the file is damaged. */
  read(): Promise<Int16Array | null>;
  close(): void;
}

/** Paths are in the app's own storage. */
export interface AudioCodec {
  open(path: string): Promise<AudioDecoder | 'corrupt' | 'soundless'>;
  /** Joins WAV chunks into one AAC file, replacing any that is there. */
  compress(chunkPaths: string[], path: string): Promise<void>;
}

export interface ListenDevice {
  microphone: Microphone;
  systemAudio: SystemAudio;
  recogniser: Recogniser;
  audioCodec: AudioCodec;
}

export type SpeechCheck =
  Success<void> | (Failure<'language' | 'denied'> & { canDownload?: boolean });
