import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import type { BaseDevice } from '@/types/device';
import type { PlaybackDevice } from '@/types/playback';

const POSITION_EVERY_MS = 250;

export const createPlaybackDevice = ({ files }: BaseDevice): PlaybackDevice => ({
  playSound({ path, fromMs, speed }, listener) {
    // Otherwise pausing ends the iOS audio session, and with it a recording that is starting.
    const options = { updateInterval: POSITION_EVERY_MS, keepAudioSessionActive: true };
    const player = createAudioPlayer({ uri: files.uriOf(path) }, options);
    let phase: 'loading' | 'starting' | 'playing' = 'loading';
    let isReleased = false;

    async function start() {
      phase = 'starting';
      try {
        // A recording leaves the iOS session record-only, which plays silence.
        await setAudioModeAsync({
          playsInSilentMode: true,
          shouldPlayInBackground: true,
          interruptionMode: 'doNotMix',
        });
        // Without these tolerances, iOS may land anywhere.
        if (!isReleased) await player.seekTo(fromMs / 1000, 0, 0);
        if (isReleased) return;
        player.setPlaybackRate(speed);
        player.play();
      } catch {
        if (!isReleased) listener({ type: 'failed' });
      }
    }

    const updates = player.addListener('playbackStatusUpdate', (status) => {
      if (status.error) listener({ type: 'failed' });
      else if (status.didJustFinish) listener({ type: 'ended' });
      else if (phase === 'loading' && status.isLoaded) void start();
      else if (status.playing) {
        phase = 'playing';
        listener({ type: 'position', ms: status.currentTime * 1000 });
      } else if (phase === 'playing' && !status.isBuffering) {
        // iOS may report the pause at a file's end before it reports the end.
        const isAtEnd = (status.duration - status.currentTime) * 1000 < POSITION_EVERY_MS;
        listener({ type: isAtEnd ? 'ended' : 'interrupted' });
      }
    });
    if (player.isLoaded) void start();

    return () => {
      isReleased = true;
      updates.remove();
      player.pause();
      player.remove();
      player.release();
    };
  },
});
