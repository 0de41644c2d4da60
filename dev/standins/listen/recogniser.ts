import { toSamples, WAV_HEADER_BYTES } from '@/services/listen/wav';
import type { Hypothesis, Recogniser } from '@/types/listen';
import type { BaseStandIns } from '../base';
import type { createMicrophone } from './sources';
import { baseOf, readWords } from './voice';

const LANGUAGES = 'en-GB en-US de-DE es-ES fr-FR it-IT ja-JP nl-NL pt-BR pt-PT zh-CN'.split(' ');

export const HABITS = {
  none: 'Works',
  echoes: 'Sends each result twice',
  accumulates: 'Repeats all earlier text',
  replaces: 'Replaces its text after a pause',
  neverFinal: 'Omits the final result',
  hangs: 'Hangs',
  dies: 'Dies halfway',
  diesInBackground: 'Fails in the background',
  takesMicrophone: 'Takes the microphone',
};

type Habit = keyof typeof HABITS;

/** Word by word, with a final result for each sentence. */
function hypothesesFor(words: string[], habit: Habit): Hypothesis[] {
  let from = 0;
  return words.flatMap((word, at) => {
    const interim = { text: words.slice(from, at + 1).join(' '), isFinal: false };
    const isLast = at === words.length - 1;
    if (!isLast && !/[.!?]$/.test(word)) return [interim];
    if (habit !== 'accumulates') from = at + 1;
    if (habit === (isLast ? 'neverFinal' : 'replaces')) return [interim];
    const final = { ...interim, isFinal: true };
    return habit === 'echoes' ? [interim, final, final] : [interim, final];
  });
}

export function createRecogniser(
  { files, keep, lifecycle }: BaseStandIns,
  microphone: ReturnType<typeof createMicrophone>,
) {
  const switches = keep('recogniser', { habit: 'none' as Habit, installed: ['en-GB', 'en-US'] });
  const isInstalled = (tag: string) => switches.getState().installed.includes(tag);

  const recogniser: Recogniser = {
    listLanguages: async () => LANGUAGES.map((tag) => ({ tag, isInstalled: isInstalled(tag) })),
    async checkLanguage(tag) {
      if (isInstalled(tag)) return 'installed';
      return LANGUAGES.includes(tag) ? 'downloadable' : 'unsupported';
    },
    nameLanguage: (tag) =>
      (LANGUAGES.includes(tag) &&
        new Intl.DisplayNames('en', { type: 'language', languageDisplay: 'standard' }).of(tag)) ||
      tag,
    async downloadLanguage(tag) {
      if (!LANGUAGES.includes(tag)) return 'failed';
      switches.setState(({ installed }) => ({ installed: [...installed, tag] }));
      return 'installed';
    },

    async recognise({ path, language }, onHypothesis, signal) {
      const { habit } = switches.getState();
      const aborted = new Promise((resolve) => signal.addEventListener('abort', resolve));
      const isRefused = habit === 'diesInBackground' && !lifecycle.getState().inFront;
      if (isRefused || !isInstalled(language)) return 'failed';
      const words = readWords(toSamples((await files.read(path)).subarray(WAV_HEADER_BYTES)))
        .filter((spoken) => spoken.language === baseOf(language))
        .map(({ word }) => word);

      if (habit === 'takesMicrophone' && microphone.state.getState().isOpen) {
        microphone.setTaken(true);
        await aborted;
        microphone.setTaken(false);
        return 'failed';
      }
      const hypotheses = hypothesesFor(words, habit);
      const breaksOff = habit === 'dies' || habit === 'hangs';
      hypotheses.slice(0, breaksOff ? hypotheses.length / 2 : undefined).forEach(onHypothesis);
      if (habit === 'hangs') await aborted;
      return breaksOff ? 'failed' : 'done';
    },
  };
  return { ...recogniser, switches };
}
