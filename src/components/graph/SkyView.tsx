import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { colors, faded } from '@/constants/colors';
import { ENTITY_LOOKS, KIND_LOOKS } from '@/constants/looks';
import { opacity, radius, space } from '@/constants/theme';
import { project } from '@/services/graph/camera';
import { dotAt, placeLabels } from '@/services/graph/labels';
import { counted } from '@/services/text/counted';
import { useServices } from '@/store/context';
import type { Dot, Frame, Sky } from '@/types/graph';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { SkyArt } from './SkyArt';
import { useCamera } from './useCamera';

const ACTIVATE = [{ name: 'activate' }];

const describe = ({ hub, note }: Dot) =>
  hub
    ? `${ENTITY_LOOKS[hub.type].label}: ${hub.name}, ${counted(hub.noteCount, 'note')}`
    : `${KIND_LOOKS[note.kind].label}: ${note.title}`;

export function SkyView({
  sky,
  frame,
  onPick,
}: {
  sky: Sky;
  frame: Frame;
  onPick(dot: Dot): void;
}) {
  const { systemUi } = useServices().device;
  const { camera, moving, toggleZoom } = useCamera(frame);
  const spots = project(sky, camera, frame);
  const labels = placeLabels(spots, frame);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd((point, isTap) => {
      const dot = isTap && dotAt(point, spots, labels);
      if (!dot) return;
      systemUi.tapFeedback();
      onPick(dot);
    });

  return (
    <>
      <GestureDetector gesture={Gesture.Race(moving, tap)}>
        <View collapsable={false} style={styles.sky}>
          <View
            accessible
            role="img"
            aria-label={`Graph of ${counted(spots.length, 'dot')}`}
            style={styles.art}
          >
            <SkyArt spots={spots} edges={sky.edges} frame={frame} />
          </View>
          {labels.map(({ spot: { dot }, text, box }) => (
            <AppText
              key={dot.key}
              role="button"
              aria-label={describe(dot)}
              accessibilityActions={ACTIVATE}
              onAccessibilityAction={() => onPick(dot)}
              variant={dot.hub ? 'moment' : 'time'}
              color={dot.hub ? colors.text : colors.textSoft}
              centered
              numberOfLines={1}
              allowFontScaling={false}
              style={[styles.label, box]}
            >
              {text}
            </AppText>
          ))}
        </View>
      </GestureDetector>
      <IconButton
        label={camera.zoom > 1 ? 'Zoom out' : 'Zoom in'}
        icon={camera.zoom > 1 ? 'contract-outline' : 'expand-outline'}
        iconColor={colors.textFaint}
        tone="quiet"
        onPress={toggleZoom}
        style={styles.zoom}
      />
    </>
  );
}

const styles = StyleSheet.create({
  sky: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  art: { pointerEvents: 'none' },
  label: {
    position: 'absolute',
    borderRadius: radius.mark,
    backgroundColor: faded(colors.ground, opacity.disabled),
  },
  zoom: { position: 'absolute', top: space.xs, right: space.sm },
});
