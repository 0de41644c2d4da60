import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import type { ComponentType } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { DatePickerProps } from '@/types/system';

/** The app's look, handed in because this layer sits below the components. */
interface Look {
  Button: ComponentType<{ label: string; tone: 'plain'; 'aria-label': string; onPress(): void }>;
  accent: string;
  gap: number;
}

const PARTS = [
  { mode: 'date', pattern: 'EEE d MMM yyyy' },
  { mode: 'time', pattern: 'HH:mm' },
] as const;

export function createDatePicker({ Button, accent, gap }: Look) {
  const InlinePicker = ({ label, value, onChange }: DatePickerProps) => (
    <DateTimePicker
      mode="datetime"
      display="compact"
      themeVariant="dark"
      accentColor={accent}
      accessibilityLabel={label}
      value={value}
      onValueChange={(_event, picked) => onChange(picked)}
      style={styles.inline}
    />
  );

  // Android has only dialogs, one for the day and one for the time.
  const DialogPicker = ({ label, value, onChange }: DatePickerProps) => (
    <View style={[styles.row, { gap }]}>
      {PARTS.map(({ mode, pattern }) => (
        <Button
          key={mode}
          tone="plain"
          label={format(value, pattern)}
          aria-label={`${label}, ${mode}: ${format(value, pattern)}`}
          onPress={() =>
            DateTimePickerAndroid.open({
              mode,
              value,
              onValueChange: (_event, picked) => onChange(picked),
            })
          }
        />
      ))}
    </View>
  );

  return Platform.OS === 'ios' ? InlinePicker : DialogPicker;
}

const styles = StyleSheet.create({
  inline: { alignSelf: 'flex-start' },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
});
