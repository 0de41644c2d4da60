import {
  ExpoSpeechRecognitionModule as speech,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';
import type { Hypothesis, RecognitionRequest } from '@/types/listen';
import { nativeAudio } from '../../../modules/audio';

const NO_SPEECH = ['no-speech', 'speech-timeout'];

/** One job, always on the device. It resolves once the recogniser is free again. */
export async function runRecogniser(
  { language, hints }: Omit<RecognitionRequest, 'path'>,
  options: ExpoSpeechRecognitionOptions,
  onHypothesis: (hypothesis: Hypothesis) => void,
  signal: AbortSignal,
): Promise<'done' | 'failed'> {
  const isIos = Platform.OS === 'ios';
  const wouldLeavePhone = isIos && !(await nativeAudio.recognisesOnDevice(language));
  if (wouldLeavePhone || signal.aborted) return 'failed';

  return new Promise((resolve) => {
    let hasStarted = false;
    let hasFailed = false;
    // iOS always gives a verdict, so a job that ends with none was cancelled under us.
    let hasVerdict = !isIos;
    // On iOS an abort can overtake the start, which would then open the microphone for nobody.
    const abort = () => hasStarted && speech.abort();
    const subscriptions = [
      speech.addListener('audiostart', () => {
        hasStarted = true;
        if (signal.aborted) abort();
      }),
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
      continuous: true,
      // The final result is sometimes left out, and the last interim one then stands.
      interimResults: true,
      addsPunctuation: true,
      maxAlternatives: 1,
      contextualStrings: hints,
      iosTaskHint: 'dictation',
      ...options,
      requiresOnDeviceRecognition: true,
    });
  });
}
