import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { MOOD_LOOKS, type Mood } from '@/constants/looks';
import { motion, size as sizes } from '@/constants/theme';
import { BeaconCore, BeaconHalo, BeaconMotes } from './BeaconArt';

const BREATH_GROWTH = 0.03;
const VOICE_GROWTH = 0.3;

interface Props {
  mood?: Mood;
  /** The voice's loudness, from 0 to 1. */
  level?: number;
  size?: number;
}

/** An angle in radians that goes round once every `periodMs`, from wherever it stands. */
function useTurning(periodMs: number, isMoving: boolean) {
  const angle = useSharedValue(0);
  useEffect(() => {
    if (!isMoving) return;
    const turn = withTiming(angle.get() + 2 * Math.PI, {
      duration: periodMs,
      easing: Easing.linear,
    });
    angle.set(withRepeat(turn, -1));
    return () => cancelAnimation(angle);
  }, [angle, isMoving, periodMs]);
  return angle;
}

export function Beacon({ mood = 'resting', level = 0, size = sizes.beacon }: Props) {
  const { color, orbitMs, breathMs } = MOOD_LOOKS[mood];
  const isStill = useReducedMotion();
  const isMoving = useIsFocused() && !isStill;
  const orbit = useTurning(orbitMs, isMoving);
  const breath = useTurning(breathMs, isMoving);
  const voice = useSharedValue(0);
  useEffect(
    () => voice.set(withTiming(isMoving ? level : 0, { duration: motion.fadeMs })),
    [voice, isMoving, level],
  );

  const halo = useAnimatedStyle(() => ({
    transform: [{ scale: 1 + (voice.get() * VOICE_GROWTH) / 3 }],
  }));
  const motes = useAnimatedStyle(() => ({ transform: [{ rotate: `${orbit.get()}rad` }] }));
  const core = useAnimatedStyle(() => ({
    transform: [{ scale: 1 + Math.sin(breath.get()) * BREATH_GROWTH + voice.get() * VOICE_GROWTH }],
  }));

  return (
    <View aria-hidden style={{ width: size, height: size, pointerEvents: 'none' }}>
      <Animated.View style={[StyleSheet.absoluteFill, halo]}>
        <BeaconHalo color={color} />
      </Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, motes]}>
        <BeaconMotes color={color} />
      </Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, core]}>
        <BeaconCore color={color} />
      </Animated.View>
    </View>
  );
}
