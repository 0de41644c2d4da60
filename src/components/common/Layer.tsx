import { omit } from 'es-toolkit/object';
import { useIsFocused } from 'expo-router';
import { Fragment, useId, useLayoutEffect, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type ViewProps } from 'react-native';
import { colors } from '@/constants/colors';
import { useHardwareBack } from '@/store/hardwareBack';
import { useLayers } from '@/store/layers';

interface Props extends Pick<ViewProps, 'style' | 'children'> {
  label: string;
  onClose(): void;
}

/**
 * Draws its children over the whole app. Unlike a native modal, it stays beneath the lock, and can
 * hand over to another layer or a system picker at once.
 */
export function Layer({ label, onClose, style, children }: Props) {
  const id = useId();
  const isFocused = useIsFocused();
  const layer = isFocused && (
    <View
      role="dialog"
      aria-modal
      accessibilityViewIsModal
      aria-label={label}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, style]}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      {children}
    </View>
  );

  useLayoutEffect(() => useLayers.setState({ [id]: layer }));
  useLayoutEffect(() => () => useLayers.setState((layers) => omit(layers, [id]), true), [id]);
  useHardwareBack(onClose, isFocused);
  return null;
}

export function LayerHost({ children }: { children: ReactNode }) {
  const layers = Object.entries(useLayers()).filter(([, layer]) => layer);
  return (
    <View style={styles.fill}>
      <View
        // Otherwise a phone drops this view while no layer is open, and remounts the screens in it.
        collapsable={false}
        style={styles.fill}
        importantForAccessibility={layers.length > 0 ? 'no-hide-descendants' : 'auto'}
      >
        {children}
      </View>
      {layers.map(([id, layer]) => (
        <Fragment key={id}>{layer}</Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
});
