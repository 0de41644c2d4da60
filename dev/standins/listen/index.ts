import type { ListenDevice } from '@/types/listen';
import type { BaseStandIns } from '../base';
import { createAudioCodec } from './codec';
import { createRecogniser } from './recogniser';
import { createMicrophone, createSystemAudio } from './sources';

export function createListenStandIns(base: BaseStandIns) {
  const microphone = createMicrophone(base.clock);
  return {
    microphone,
    systemAudio: createSystemAudio(base.clock),
    recogniser: createRecogniser(base, microphone),
    audioCodec: createAudioCodec(base.files),
  } satisfies ListenDevice;
}
