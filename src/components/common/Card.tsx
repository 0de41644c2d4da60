import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors } from '@/constants/colors';
import { radius, size, space } from '@/constants/theme';
import { Touchable } from './Touchable';

export function Card({ onPress, style, ...rest }: ViewProps & { onPress?(): unknown }) {
  return onPress ? (
    <Touchable {...rest} onPress={onPress} style={[styles.card, style]} />
  ) : (
    <View {...rest} style={[styles.card, style]} />
  );
}

const styles = StyleSheet.create({
  card: {
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: size.line,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
