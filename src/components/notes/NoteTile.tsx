import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { colors } from '@/constants/colors';
import { KIND_LOOKS } from '@/constants/looks';
import { radius, size } from '@/constants/theme';
import { useServices } from '@/store/context';
import type { NoteSummary } from '@/types/note';
import { IconTile } from '../common/IconTile';

/** A note's thumbnail, or else its kind's icon. */
export function NoteTile({ note }: { note: NoteSummary }) {
  const { files } = useServices().device;
  const [broken, setBroken] = useState<string | null>(null);
  const { thumbnail, kind } = note;
  if (!thumbnail || thumbnail === broken) return <IconTile {...KIND_LOOKS[kind]} />;
  return (
    <Image
      aria-hidden
      source={{ uri: files.uriOf(thumbnail) }}
      resizeMethod="resize"
      onError={() => setBroken(thumbnail)}
      style={styles.thumbnail}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: size.tile,
    height: size.tile,
    borderRadius: radius.tile,
    backgroundColor: colors.raised,
  },
});
