import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { motion, space } from '@/constants/theme';

/** A view that springs up into place when it appears. */
export function Rise({ style, ...rest }: ViewProps) {
  const drop = useSharedValue<number>(space.xl);
  useEffect(() => drop.set(withSpring(0, motion.spring)), [drop]);
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  return <Animated.View {...rest} style={[style, rising]} />;
}
