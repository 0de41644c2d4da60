import type { Device } from '@/types/device';
import type { DictationRequest } from '@/types/voice';
import { createUtterances } from '../listen/utterances';

const FIRST_WORD_MS = 8000;
/** Long enough to think mid-sentence, and shorter than iOS would wait by itself. */
const END_OF_SPEECH_MS = 1800;
/** A recogniser that has been told to finish does not always say that it has. */
const LAST_WORDS_MS = 2000;

/** Listens until the speaker has finished. */
export function startDictation(
  { dictation, clock }: Device,
  request: DictationRequest,
  onWords: (words: string) => void,
  cancelled: AbortSignal,
) {
  const utterances = createUtterances();
  const job = new AbortController();
  const abort = () => job.abort();
  let isFinishing = false;
  let stopTimer = clock.after(FIRST_WORD_MS, finish);

  function finish() {
    if (isFinishing) return;
    isFinishing = true;
    stopTimer();
    stopTimer = clock.after(LAST_WORDS_MS, abort);
    dictation.finish();
  }

  cancelled.addEventListener('abort', abort);
  const ended = dictation
    .listen(
      request,
      (hypothesis) => {
        const before = utterances.text();
        utterances.add(hypothesis);
        if (cancelled.aborted || utterances.text() === before) return;
        onWords(utterances.text());
        if (isFinishing) return;
        stopTimer();
        stopTimer = clock.after(END_OF_SPEECH_MS, finish);
      },
      job.signal,
    )
    // Android may answer a stop with an error, though it has heard every word.
    .then(
      (outcome) => (isFinishing ? 'done' : outcome),
      () => 'failed' as const,
    )
    .finally(() => {
      isFinishing = true;
      stopTimer();
    });
  return { finish, ended };
}
