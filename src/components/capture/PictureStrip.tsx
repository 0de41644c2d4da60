import { useState } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { pictureSize } from '@/constants/capture';
import { colors } from '@/constants/colors';
import { opacity, radius, size, space } from '@/constants/theme';
import { useServices } from '@/store/context';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { PictureViewer } from './PictureViewer';

interface PictureProps {
  path: string;
  label: string;
  /** Shows all of it, over a blur of itself. */
  whole?: boolean;
  onPress(): void;
}

function Picture({ path, label, whole, onPress }: PictureProps) {
  const source = { uri: useServices().device.files.uriOf(path) };
  const [isBroken, setIsBroken] = useState(false);
  if (isBroken) {
    return (
      <Card style={[styles.broken, !whole && styles.small]}>
        <Icon name="image-outline" />
        <AppText variant="secondary" centered>
          Damaged, or not on this phone
        </AppText>
      </Card>
    );
  }
  const shared = { source, resizeMethod: 'resize', 'aria-hidden': true } as const;
  return (
    <Card
      aria-label={label}
      onPress={onPress}
      style={[styles.frame, whole ? styles.hero : styles.small]}
    >
      {whole && <Image {...shared} blurRadius={pictureSize.backdropBlur} style={styles.backdrop} />}
      <Image
        {...shared}
        resizeMode={whole ? 'contain' : 'cover'}
        onError={() => setIsBroken(true)}
        style={StyleSheet.absoluteFill}
      />
      {whole && (
        <View style={styles.badge}>
          <Icon name="expand-outline" size={size.iconSmall} color={colors.text} />
        </View>
      )}
    </Card>
  );
}

/** Tapping one opens it full screen. With `hero`, a lone picture takes the whole width. */
export function PictureStrip({ paths, hero }: { paths: string[]; hero?: boolean }) {
  const [opened, setOpened] = useState<number | null>(null);
  const whole = hero && paths.length === 1;
  const pictures = paths.map((path, place) => (
    <Picture
      key={path}
      path={path}
      whole={whole}
      label={paths.length > 1 ? `View picture ${place + 1} of ${paths.length}` : 'View picture'}
      onPress={() => setOpened(place)}
    />
  ));
  return (
    <>
      {whole ? (
        pictures
      ) : (
        <ScrollView horizontal style={styles.scroller} contentContainerStyle={styles.strip}>
          {pictures}
        </ScrollView>
      )}
      {opened !== null && (
        <PictureViewer
          paths={paths}
          place={opened}
          onMove={setOpened}
          onClose={() => setOpened(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  strip: { gap: space.sm },
  frame: { overflow: 'hidden' },
  hero: { height: pictureSize.hero },
  small: { width: pictureSize.stripWidth, minHeight: pictureSize.stripHeight },
  backdrop: { position: 'absolute', inset: 0, opacity: opacity.tint },
  broken: { alignItems: 'center', justifyContent: 'center', gap: space.xs },
  badge: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    padding: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.scrim,
  },
});
