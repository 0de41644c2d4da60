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

export const dictation: Dictation = {
  listen: (request, onHypothesis, signal) =>
    runRecogniser(request, FROM_MICROPHONE, onHypothesis, signal),
  finish: () => ExpoSpeechRecognitionModule.stop(),
};
