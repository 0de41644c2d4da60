import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { BAR_TEXT_SCALE, radius, size, space } from '@/constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Touchable } from './Touchable';

interface Props<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  disabled?: boolean;
}

export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
  disabled,
}: Props<Value>) {
  return (
    <Card role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            disabled={disabled && !isChosen}
            onPress={() => isChosen || onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isChosen && styles.chosen]}>
              <AppText
                variant="control"
                color={isChosen ? colors.text : colors.textSoft}
                centered
                maxFontSizeMultiplier={BAR_TEXT_SCALE}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: 0 },
  // Sized by their words, so that large text never breaks one.
  target: { flexGrow: 1, padding: space.xs },
  segment: {
    flexGrow: 1,
    minHeight: size.chip,
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
  chosen: { backgroundColor: colors.selected },
});
