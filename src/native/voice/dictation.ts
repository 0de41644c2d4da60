import {
  ExpoSpeechRecognitionModule,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';
import type { Dictation } from '@/types/voice';
import { runRecogniser } from '../listen/runRecogniser';

const FROM_MICROPHONE: ExpoSpeechRecognitionOptions = {
  continuous: false,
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
