import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { colors } from '@/constants/colors';
import { motion, radius, size, space } from '@/constants/theme';
import { useIsKeyboardUp } from '@/store/keyboard';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { RecordingBar } from '../listen/RecordingBar';

export const TABS = [
  { name: 'index', label: 'Home', icon: 'planet-outline' },
  { name: 'notes', label: 'Notes', icon: 'document-text-outline' },
  { name: 'ask', label: 'Ask', icon: 'sparkles-outline' },
  { name: 'calendar', label: 'Calendar', icon: 'calendar-outline' },
  { name: 'spending', label: 'Spending', icon: 'wallet-outline' },
  { name: 'settings', label: 'Settings', icon: 'options-outline' },
] as const;

const TAB_PERCENT = 100 / TABS.length;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const active = state.index;
  const sliding = useAnimatedStyle(() => ({
    left: withSpring(`${active * TAB_PERCENT}%` as const, motion.spring),
  }));
  if (useIsKeyboardUp()) return null;

  return (
    <View style={[styles.dock, { paddingBottom: Math.max(insets.bottom, space.md) }]}>
      <RecordingBar />
      <View style={styles.plate}>
        <View role="tablist" style={styles.tabs}>
          <Animated.View style={[styles.pill, sliding]}>
            <View style={styles.pillEdge} />
          </Animated.View>
          {TABS.map(({ name, label, icon }, place) => (
            <Touchable
              key={name}
              role="tab"
              aria-selected={place === active}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon name={icon} color={place === active ? colors.cyan : colors.textSoft} />
              <AppText
                variant="tab"
                color={place === active ? colors.text : colors.textSoft}
                allowFontScaling={false}
                numberOfLines={1}
              >
                {label}
              </AppText>
            </Touchable>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { gap: space.sm, paddingHorizontal: '1.5%', backgroundColor: colors.ground },
  plate: {
    padding: space.xs,
    borderRadius: radius.bar,
    borderWidth: size.line,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
    boxShadow: [{ offsetX: 0, offsetY: 0, blurRadius: space.lg, color: colors.border }],
  },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, minHeight: size.button, alignItems: 'center' },
  pill: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: `${TAB_PERCENT}%`,
    alignItems: 'center',
    borderRadius: radius.bar - size.dot,
    borderWidth: size.line,
    borderColor: colors.cyanEdge,
    backgroundColor: colors.selected,
  },
  pillEdge: {
    width: '40%',
    height: size.edge,
    marginTop: -size.line,
    borderRadius: radius.round,
    backgroundColor: colors.cyan,
  },
});
