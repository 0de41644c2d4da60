import { jest } from '@jest/globals';
import { mockNativeModule } from '../support/nativeModule';

const mockGranted = async () => ({ granted: true, status: 'granted', canAskAgain: true });

mockNativeModule('StarkeptAudio', {
  claimMicrophone: async () => false,
  startBufferedMicrophone: async () => {},
  releaseMicrophone: async () => {},
  startRecordingService: async () => {},
  stopRecordingService() {},
  recognisesOnDevice: async () => true,
  nameLanguage: (tag) => tag,
});

mockNativeModule('StarkeptSystemAudio', {});

jest.mock('expo-audio', () => ({
  getRecordingPermissionsAsync: mockGranted,
  requestRecordingPermissionsAsync: mockGranted,
  setAudioModeAsync: async () => {},
  AudioModule: {
    AudioStream: function AudioStream() {
      return { addListener: () => ({ remove() {} }), start: async () => {}, stop() {} };
    },
  },
}));

jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    addListener: () => ({ remove() {} }),
    getSpeechRecognizerPermissionsAsync: mockGranted,
    requestSpeechRecognizerPermissionsAsync: mockGranted,
    getSupportedLocales: async () => ({ locales: ['en-GB'], installedLocales: ['en-GB'] }),
  },
}));
