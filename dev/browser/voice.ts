import type { StandInDevice } from '../standins';

/** Answers are also heard, if the computer has a voice that needs no server. */
export function voiceInBrowser({ speaker }: StandInDevice): Partial<StandInDevice> {
  const speak: typeof speaker.speak = async (text, language, signal) => {
    const outcome = await speaker.speak(text, language, signal);
    const voice = speechSynthesis
      .getVoices()
      .find(({ localService, lang }) => localService && lang.startsWith(language.slice(0, 2)));
    if (outcome !== 'done' || !voice) return outcome;
    signal.addEventListener('abort', () => speechSynthesis.cancel());
    return new Promise((resolve) => {
      const end = () => resolve(outcome);
      const utterance = new SpeechSynthesisUtterance(text);
      speechSynthesis.speak(Object.assign(utterance, { voice, onend: end, onerror: end }));
    });
  };
  // The first call only starts loading the list.
  speechSynthesis.getVoices();
  return { speaker: { ...speaker, speak } };
}
