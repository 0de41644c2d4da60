import type { Hypothesis, RecognitionRequest } from './listen';
import type { Failure } from './result';

export type DictationRequest = Omit<RecognitionRequest, 'path'>;

/** The on-device recogniser, given the microphone. */
export interface Dictation {
  /** Resolves once the recogniser is free again, which it may decide by itself at a pause. */
  listen(
    request: DictationRequest,
    onHypothesis: (hypothesis: Hypothesis) => void,
    signal: AbortSignal,
  ): Promise<'done' | 'failed'>;
  /** Closes the microphone and recognises what it has heard. */
  finish(): void;
}

export interface Speaker {
  /** Resolves when the speech ends or is stopped. It says nothing without an offline voice. */
  speak(text: string, language: string, signal: AbortSignal): Promise<'done' | 'noVoice'>;
}

export interface VoiceDevice {
  dictation: Dictation;
  speaker: Speaker;
}

export type VoiceFailure = Failure<
  'denied' | 'language' | 'busy' | 'silence' | 'cancelled' | 'failed' | 'noVoice'
>;

export interface VoiceState {
  phase: 'idle' | 'opening' | 'listening' | 'speaking';
  /** Heard so far. After a dictation that failed, they stay until the next. */
  words: string;
}
