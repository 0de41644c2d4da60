import { attempt } from 'es-toolkit/util';
import {
  ExpoSpeechRecognitionModule,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';
import type { Dictation } from '@/types/voice';
import { runRecogniser } from '../listen/runRecogniser';

const FROM_MICROPHONE: ExpoSpeechRecognitionOptions = {
  // Otherwise iOS waits only 3 s for the first word, and ends at the first pause.
  continuous: Platform.OS === 'ios',
  // The library's own mode, `measurement`, outlasts the dictation and makes all sound faint.
  iosCategory: {
    category: 'playAndRecord',
    categoryOptions: ['defaultToSpeaker', 'allowBluetooth'],
    mode: 'default',
  },
};

/** The library leaves its iOS session active, which keeps the user's music paused. */
const letMusicResume = () =>
  ExpoSpeechRecognitionModule.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true });

export const dictation: Dictation = {
  async listen(request, onHypothesis, signal) {
    const outcome = await runRecogniser(request, FROM_MICROPHONE, onHypothesis, signal);
    // A cancelled one may have given way to Listen, whose session this now is.
    if (Platform.OS === 'ios' && !signal.aborted) attempt(letMusicResume);
    return outcome;
  },
  finish: () => ExpoSpeechRecognitionModule.stop(),
};
