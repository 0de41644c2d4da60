import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import type { Speaker } from '@/types/voice';

/** expo-speech does not say which Android voices need a server, but Google's and Samsung's names do. */
const OFFLINE_VOICE = /-local$|-SMT/;

async function chooseVoice(language: string): Promise<Speech.SpeechOptions | null> {
  // Every iOS voice runs on the phone. With a session of its own it ducks other sound by itself.
  if (Platform.OS === 'ios') return { language, useApplicationAudioSession: false };
  const voices = await Speech.getAvailableVoicesAsync().catch(() => []);
  const offline = voices.filter(({ identifier }) => OFFLINE_VOICE.test(identifier));
  const voice =
    offline.find((each) => each.language === language) ??
    offline.find((each) => each.identifier.split('-')[0] === language.split('-')[0]);
  return voice ? { voice: voice.identifier } : null;
}

export const speaker: Speaker = {
  async speak(text, language, signal) {
    const voice = await chooseVoice(language);
    if (signal.aborted) return 'done';
    if (!voice) return 'noVoice';
    return new Promise((resolve) => {
      const end = () => resolve('done');
      signal.addEventListener('abort', () => void Speech.stop().finally(end));
      Speech.speak(text.slice(0, Speech.maxSpeechInputLength), {
        ...voice,
        onDone: end,
        onStopped: end,
        onError: () => resolve('noVoice'),
      });
    });
  },
};
