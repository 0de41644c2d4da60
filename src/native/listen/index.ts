import { Platform } from 'react-native';
import type { BaseDevice } from '@/types/device';
import type { ListenDevice } from '@/types/listen';
import { createAndroidMicrophone } from './androidMicrophone';
import { createAudioCodec } from './codec';
import { createIosMicrophone } from './iosMicrophone';
import { createRecogniser } from './recogniser';
import { createSystemAudio } from './systemAudio';

export const createListenDevice = ({ files }: BaseDevice): ListenDevice => ({
  microphone: Platform.OS === 'ios' ? createIosMicrophone() : createAndroidMicrophone(),
  systemAudio: createSystemAudio(),
  recogniser: createRecogniser(files),
  audioCodec: createAudioCodec(files),
});
