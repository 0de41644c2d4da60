import { ExpoSpeechRecognitionModule as speech } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { SAMPLE_RATE, type Recogniser } from '@/types/listen';
import type { AppFiles } from '@/types/storage';
import { nativeAudio } from '../../../modules/audio';
import { runRecogniser } from './runRecogniser';

const isIos = () => Platform.OS === 'ios';

/** On iOS the library calls every language installed, and sends the others to a server. */
const isInstalled = async (tag: string, installedLocales: string[]) =>
  isIos() ? nativeAudio.recognisesOnDevice(tag) : installedLocales.includes(tag);

export function createRecogniser(files: AppFiles): Recogniser {
  return {
    nameLanguage: (tag) => nativeAudio.nameLanguage(tag),

    async listLanguages() {
      const { locales, installedLocales } = await speech.getSupportedLocales({});
      return Promise.all(
        locales.map(async (tag) => ({
          tag,
          isInstalled: await isInstalled(tag, installedLocales),
        })),
      );
    },

    async checkLanguage(tag) {
      const { locales, installedLocales } = await speech.getSupportedLocales({});
      if (!locales.includes(tag)) return 'unsupported';
      return (await isInstalled(tag, installedLocales)) ? 'installed' : 'downloadable';
    },

    async downloadLanguage(locale) {
      if (isIos()) return 'manual';
      return speech.androidTriggerOfflineModelDownload({ locale }).then(
        ({ status }) => (status === 'download_success' ? 'installed' : 'started'),
        () => 'failed',
      );
    },

    recognise({ path, ...request }, onHypothesis, signal) {
      const audioSource = { uri: files.uriOf(path), sampleRate: SAMPLE_RATE, audioChannels: 1 };
      return runRecogniser(request, { audioSource }, onHypothesis, signal);
    },
  };
}
