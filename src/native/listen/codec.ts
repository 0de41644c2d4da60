import type { AudioCodec } from '@/types/listen';
import type { AppFiles } from '@/types/storage';
import { nativeAudio } from '../../../modules/audio';
import { samplesOf } from './pcm';

export function createAudioCodec({ uriOf }: AppFiles): AudioCodec {
  let lastId = 0;
  return {
    async open(path) {
      const id = ++lastId;
      const durationMs = await nativeAudio
        .openDecoder(id, uriOf(path))
        .catch(() => 'corrupt' as const);
      if (typeof durationMs !== 'number') return durationMs ?? 'soundless';
      return {
        durationMs,
        async read() {
          const pcm = await nativeAudio.readDecoder(id);
          return pcm.length > 0 ? samplesOf(pcm) : null;
        },
        close: () => void nativeAudio.closeDecoder(id),
      };
    },
    compress: (chunkPaths, path) => nativeAudio.compress(chunkPaths.map(uriOf), uriOf(path)),
  };
}
