import { ExpoSpeechRecognitionModule as speech } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { SAMPLE_RATE, type Recogniser } from '@/types/listen';
import type { AppFiles } from '@/types/storage';
import { nativeAudio } from '../../../modules/audio';

const NO_SPEECH = ['no-speech', 'speech-timeout'];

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

    async recognise({ path, language, hints }, onHypothesis, signal) {
      const wouldLeavePhone = isIos() && !(await nativeAudio.recognisesOnDevice(language));
      if (wouldLeavePhone || signal.aborted) return 'failed';

      return new Promise((resolve) => {
        let hasStarted = false;
        let hasFailed = false;
        // iOS always gives a verdict, so a job that ends with none was cancelled under us.
        let hasVerdict = !isIos();
        const abort = () => speech.abort();
        const subscriptions = [
          speech.addListener('audiostart', () => (hasStarted = true)),
          speech.addListener('nomatch', () => (hasVerdict = true)),
          speech.addListener('result', ({ results, isFinal }) => {
            hasVerdict = true;
            onHypothesis({ text: results[0]?.transcript ?? '', isFinal });
          }),
          speech.addListener('error', ({ error }) => {
            hasStarted = hasVerdict = true;
            hasFailed ||= !NO_SPEECH.includes(error);
          }),
          speech.addListener('end', () => {
            // The job before this one may end twice.
            if (!hasStarted) return;
            for (const subscription of subscriptions) subscription.remove();
            signal.removeEventListener('abort', abort);
            resolve(hasVerdict && !hasFailed ? 'done' : 'failed');
          }),
        ];
        signal.addEventListener('abort', abort);
        speech.start({
          lang: language,
          requiresOnDeviceRecognition: true,
          continuous: true,
          // The final result is sometimes left out, and the last interim one then stands.
          interimResults: true,
          addsPunctuation: true,
          maxAlternatives: 1,
          contextualStrings: hints,
          iosTaskHint: 'dictation',
          audioSource: { uri: files.uriOf(path), sampleRate: SAMPLE_RATE, audioChannels: 1 },
        });
      });
    },
  };
}
