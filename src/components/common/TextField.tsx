import { useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { colors } from '@/constants/colors';
import type { IconName } from '@/constants/looks';
import { radius, size, space, typography } from '@/constants/theme';
import { useServices } from '@/store/context';
import { AppText } from './AppText';
import { Icon } from './Icon';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** The app's text input with no frame, for screens that draw their own. */
export function BareInput({ style, value, onChangeText, ...rest }: InputProps) {
  const { activity } = useServices();
  // In a sheet, `value` arrives a commit late, and a phone would put the old text back meanwhile.
  const [text, setText] = useState({ given: value, shown: value });
  if (value !== text.given) setText({ given: value, shown: value });
  return (
    <TextInput
      placeholderTextColor={colors.textFaint}
      selectionColor={colors.violetGlow}
      cursorColor={colors.cyan}
      keyboardAppearance="dark"
      {...rest}
      value={text.shown}
      onChangeText={(typed) => {
        activity.noteInput();
        if (value !== undefined) setText({ given: value, shown: typed });
        onChangeText?.(typed);
      }}
      style={[styles.input, style]}
    />
  );
}

interface Props extends Omit<InputProps, 'style'> {
  /** Shown above the field, unless it has an icon: then it is the placeholder. */
  label: string;
  icon?: IconName;
  error?: string | null;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  icon,
  error,
  trailing,
  style,
  onFocus,
  onBlur,
  ...rest
}: Props) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      {!icon && <AppText variant="capitals">{label}</AppText>}
      <View style={[styles.frame, isFocused && styles.focused, !!error && styles.wrong]}>
        {icon && <Icon name={icon} color={colors.textFaint} />}
        <BareInput
          aria-label={label}
          placeholder={icon && label}
          {...rest}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={styles.framedInput}
        />
        {trailing}
      </View>
      {!!error && (
        <AppText variant="secondary" color={colors.red} role="alert">
          {error}
        </AppText>
      )}
    </View>
  );
}

const { fontFamily, fontSize } = typography.body;

const styles = StyleSheet.create({
  // The frame shows focus. A line height would push one-line text off centre on iOS.
  input: { fontFamily, fontSize, color: colors.text, outlineWidth: 0, outlineStyle: 'solid' },
  field: { gap: space.xs },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.card,
    borderWidth: size.line,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.violetText },
  wrong: { borderColor: colors.red },
  framedInput: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    paddingVertical: space.sm,
    paddingRight: space.sm,
  },
});
