import { useId, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '@/constants/colors';
import { space } from '@/constants/theme';
import { useBottomInset } from '@/store/keyboard';

const WASH_OPACITY = 0.13;

interface Props {
  /** The tab bar takes care of the home bar. */
  isTab?: boolean;
  children: ReactNode;
}

/** The ground of every screen, clear of the system's bars. The root keeps it above the keyboard. */
export function Screen({ isTab, children }: Props) {
  const wash = useId();
  const { top } = useSafeAreaInsets();
  const bottom = useBottomInset();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingBottom: isTab ? 0 : bottom }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <RadialGradient id={wash} cx="50%" cy="25%" fx="50%" fy="25%" r="70%">
              <Stop offset={0} stopColor={colors.violet} stopOpacity={WASH_OPACITY} />
              <Stop offset={1} stopColor={colors.violet} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${wash})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

/** A screen's scrolling column, with the usual margins. */
export function ScreenBody({ contentContainerStyle, ...rest }: ScrollViewProps) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      {...rest}
      contentContainerStyle={[styles.body, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.ground },
  body: { flexGrow: 1, gap: space.sm, padding: space.lg },
});
