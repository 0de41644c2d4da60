import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { createPlayer } from '@/services/playback/player';
import type { Meeting } from '@/types/meeting';
import { useServices } from './context';
import { reportFailure } from './toasts';

/** A meeting's player, cued at `atMs`. It falls silent when its screen is left. */
export function usePlayer({ audioPath, durationMs }: Meeting, atMs: number | null) {
  const { device, listen } = useServices();
  const [player] = useState(() => createPlayer(device, listen.state, reportFailure));
  useEffect(() => player.load({ audioPath, durationMs }), [player, audioPath, durationMs]);
  useEffect(() => {
    if (atMs !== null) player.seek(atMs);
  }, [player, atMs]);
  useFocusEffect(useCallback(() => player.pause, [player]));
  return player;
}
