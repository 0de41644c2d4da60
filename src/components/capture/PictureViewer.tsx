import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '@/constants/colors';
import { size, space } from '@/constants/theme';
import { useServices } from '@/store/context';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Layer } from '../common/Layer';
import { useZoom } from './useZoom';

interface Props {
  paths: string[];
  place: number;
  onMove(place: number): void;
  onClose(): void;
}

function Viewer({ paths, place, onMove, onClose }: Props) {
  const uri = useServices().device.files.uriOf(paths[place] ?? '');
  const { gesture, transform, onLayout, toggle } = useZoom(uri);
  const { top, bottom } = useSafeAreaInsets();
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <View style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}>
      <View style={styles.bar}>
        <IconButton label="Zoom" icon="search-outline" onPress={toggle} />
        <AppText variant="time">Pinch or double-tap</AppText>
        <IconButton label="Close picture" icon="close" onPress={onClose} />
      </View>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} onLayout={onLayout} style={styles.stage}>
          <Animated.Image
            accessible
            aria-label="The picture"
            source={{ uri }}
            resizeMode="contain"
            resizeMethod="scale"
            style={[styles.picture, transform]}
          />
        </View>
      </GestureDetector>
      {paths.length > 1 && (
        <View style={styles.bar}>
          <IconButton
            label="Previous picture"
            icon="chevron-back"
            disabled={place === 0}
            onPress={() => onMove(place - 1)}
          />
          <AppText variant="moment">
            {place + 1} of {paths.length}
          </AppText>
          <IconButton
            label="Next picture"
            icon="chevron-forward"
            disabled={place === paths.length - 1}
            onPress={() => onMove(place + 1)}
          />
        </View>
      )}
    </View>
  );
}

export function PictureViewer(props: Props) {
  return (
    <Layer label="Picture" onClose={props.onClose}>
      <Viewer {...props} />
    </Layer>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.ground },
  bar: {
    minHeight: size.header,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.lg,
  },
  stage: { flex: 1, overflow: 'hidden' },
  picture: { flex: 1 },
});
