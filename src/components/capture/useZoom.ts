import { useEffect, useState } from 'react';
import { Image, type LayoutChangeEvent } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { zoom } from '@/constants/capture';
import { motion } from '@/constants/theme';

/** Copied at each use, since an animation changes its object in place. */
const WHOLE = { scale: 1, x: 0, y: 0 };

type Pose = typeof WHOLE;

/** Pinch, drag and double-tap for a picture that is fitted into its stage. */
export function useZoom(uri: string) {
  const [stage, setStage] = useState({ width: 1, height: 1 });
  const [aspect, setAspect] = useState(1);
  const pose = useSharedValue({ ...WHOLE });
  useEffect(() => {
    pose.set({ ...WHOLE });
    Image.getSize(uri, (width, height) => setAspect(width / height));
  }, [uri, pose]);

  const shownWidth = Math.min(stage.width, stage.height * aspect);
  // A long scrolled screenshot starts as a sliver, and is legible only at the stage's width.
  const toFillWidth = stage.width / shownWidth;

  const inBounds = ({ scale, x, y }: Pose): Pose => {
    'worklet';
    const spareX = Math.max(0, shownWidth * scale - stage.width) / 2;
    const spareY = Math.max(0, (shownWidth / aspect) * scale - stage.height) / 2;
    return { scale, x: clamp(x, -spareX, spareX), y: clamp(y, -spareY, spareY) };
  };

  /** Keeps the point under the fingers where it is. */
  const scaledAbout = (wanted: number, pointX: number, pointY: number): Pose => {
    'worklet';
    const { scale: before, x, y } = pose.get();
    const scale = clamp(wanted, 1, zoom.most * toFillWidth);
    const fromCentreX = pointX - stage.width / 2;
    const fromCentreY = pointY - stage.height / 2;
    return inBounds({
      scale,
      x: fromCentreX - ((fromCentreX - x) * scale) / before,
      y: fromCentreY - ((fromCentreY - y) * scale) / before,
    });
  };

  const toggleAt = (pointX: number, pointY: number) => {
    'worklet';
    const closer = scaledAbout(Math.max(zoom.doubleTap, toFillWidth), pointX, pointY);
    pose.set(withSpring(pose.get().scale > 1 ? { ...WHOLE } : closer, motion.spring));
  };

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
      pose.set(scaledAbout(pose.get().scale * scaleChange, focalX, focalY));
    }),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        const { scale, x, y } = pose.get();
        pose.set(inBounds({ scale, x: x + changeX, y: y + changeY }));
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(zoom.tapSlop)
      .onStart(({ x, y }) => toggleAt(x, y)),
  );

  return {
    gesture,
    toggle: () => toggleAt(0, 0),
    onLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
      setStage({ width: layout.width, height: layout.height }),
    transform: useAnimatedStyle(() => {
      const { scale, x, y } = pose.get();
      return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
    }),
  };
}
