import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { opacity, size } from '@/constants/theme';
import { useServices } from '@/store/context';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): unknown;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a thumb-sized target that dims and taps back when pressed. */
export function Touchable({ onPress, style, ...rest }: TouchableProps) {
  const { activity, device } = useServices();
  return (
    <Pressable
      role="button"
      {...rest}
      onPress={() => {
        activity.noteInput();
        device.systemUi.tapFeedback();
        onPress();
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: size.target, minHeight: size.target, justifyContent: 'center' },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
