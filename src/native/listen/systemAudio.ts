import type { SystemAudio } from '@/types/listen';
import { nativeSystemAudio } from '../../../modules/system-audio';
import { samplesOf } from './pcm';

export function createSystemAudio(): SystemAudio {
  const subscriptions: { remove(): void }[] = [];

  async function close() {
    for (const subscription of subscriptions.splice(0)) subscription.remove();
    await nativeSystemAudio.stop();
  }

  return {
    close,
    async open(listener) {
      subscriptions.push(
        nativeSystemAudio.addListener('onSharingBegan', () => listener({ type: 'began' })),
        nativeSystemAudio.addListener('onSharingEnded', () => listener({ type: 'ended' })),
        nativeSystemAudio.addListener('onAudioBuffered', () =>
          listener({ type: 'audio', samples: samplesOf(nativeSystemAudio.takeBufferedAudio()) }),
        ),
      );
      const isShared = await nativeSystemAudio.start().catch(() => false);
      if (!isShared) await close();
      return isShared;
    },
  };
}
