import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors } from '@/constants/colors';
import { typography, type TextVariant } from '@/constants/theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
  centered?: boolean;
}

const QUIET_VARIANTS: Partial<Record<TextVariant, string>> = {
  secondary: colors.textSoft,
  time: colors.textFaint,
  capitals: colors.textFaint,
};

export function AppText({ variant = 'body', color, centered, style, ...rest }: AppTextProps) {
  const ink = { color: color ?? QUIET_VARIANTS[variant] ?? colors.text };
  return <Text {...rest} style={[styles[variant], ink, centered && styles.centered, style]} />;
}

const styles = StyleSheet.create({ ...typography, centered: { textAlign: 'center' } });
