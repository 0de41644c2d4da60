import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '@/constants/colors';
import { radius, size, space } from '@/constants/theme';
import { useBottomInset } from '@/store/keyboard';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Layer } from './Layer';
import { Rise } from './Rise';

interface Props {
  title: string;
  onClose(): void;
  /** Takes the full height and leaves scrolling to its children, for a long list. */
  tall?: boolean;
  children: ReactNode;
}

/** It is open for as long as it is mounted. */
export function Sheet({ title, onClose, tall, children }: Props) {
  const { top } = useSafeAreaInsets();
  const paddingBottom = useBottomInset();
  return (
    <Layer label={title} onClose={onClose} style={[styles.layer, { paddingTop: top + space.xl }]}>
      <Rise style={[styles.sheet, tall && styles.fill, { paddingBottom }]}>
        <View style={styles.heading}>
          <AppText variant="heading" role="heading" numberOfLines={2} style={styles.fill}>
            {title}
          </AppText>
          <IconButton label="Close" icon="close" onPress={onClose} />
        </View>
        {tall ? (
          <View style={[styles.content, styles.fill]}>{children}</View>
        ) : (
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
        )}
      </Rise>
    </Layer>
  );
}

const styles = StyleSheet.create({
  layer: { justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: size.line,
    borderBottomWidth: 0,
    borderColor: colors.borderStrong,
    backgroundColor: colors.raised,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    paddingBottom: space.sm,
  },
  content: { gap: space.sm, padding: space.lg, paddingTop: 0 },
  fill: { flex: 1 },
});
