import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { colors } from '@/constants/colors';
import { radius, size, space } from '@/constants/theme';
import type { Player } from '@/services/playback/player';
import { Chip } from '../common/Chip';
import { IconButton } from '../common/IconButton';
import { Scrubber } from './Scrubber';

export function PlayerBar({ player, durationMs }: { player: Player; durationMs: number }) {
  const { isPlaying, positionMs, speed } = useStore(player.state);
  return (
    <View style={styles.bar}>
      <IconButton
        round
        tone="primary"
        label={isPlaying ? 'Pause' : 'Play'}
        icon={isPlaying ? 'pause' : 'play'}
        onPress={isPlaying ? player.pause : player.resume}
      />
      <Scrubber positionMs={positionMs ?? 0} durationMs={durationMs} onSeek={player.seek} />
      <Chip label={`${speed}×`} aria-label={`Speed ${speed}×`} onPress={player.nextSpeed} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: space.lg,
    marginBottom: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.bar,
    borderWidth: size.line,
    borderColor: colors.borderStrong,
    backgroundColor: colors.raised,
  },
});
