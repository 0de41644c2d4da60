import { isEqual } from 'es-toolkit/predicate';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { KIND_LOOKS } from '@/constants/looks';
import { space } from '@/constants/theme';
import { JUST_DUE_MS } from '@/services/calendar/schedule';
import { REPEAT_LABELS } from '@/services/calendar/wording';
import { useEntry } from '@/store/context';
import { REPEATS, type ReminderInput } from '@/types/calendar';
import { AppText } from '../common/AppText';
import { FormSheet } from '../common/FormSheet';
import { Segmented } from '../common/Segmented';
import { TextField } from '../common/TextField';

const TYPES = (['reminder', 'event'] as const).map((value) => ({
  value,
  label: KIND_LOOKS[value].label,
}));
const REPEAT_OPTIONS = REPEATS.map((value) => ({ value, label: REPEAT_LABELS[value] }));

interface Props {
  /** With a `noteId` it edits that reminder. */
  initial: ReminderInput & { noteId?: string };
  onSaved?(saved: ReminderInput): void;
  onClose(): void;
  footer?: ReactNode;
}

export function ReminderSheet({ initial, onSaved, onClose, footer }: Props) {
  const { services, DatePicker } = useEntry();
  const { calendar, device } = services;
  const [input, setInput] = useState<ReminderInput>(initial);
  const change = (changes: Partial<ReminderInput>) =>
    setInput((before) => ({ ...before, ...changes }));
  const hasPassed = input.repeat === 'none' && input.dueAt <= device.clock.now() - JUST_DUE_MS;

  async function save() {
    const saved = await (initial.noteId
      ? calendar.edit(initial.noteId, input)
      : calendar.add(input));
    if (saved.ok) onSaved?.(input);
    return saved;
  }

  const isChanged = !isEqual(input, initial);
  return (
    <FormSheet
      title={`${initial.noteId ? 'Edit' : 'New'} ${input.type}`}
      fields={['title']}
      {...{ isChanged, save, onClose }}
      footer={!isChanged && footer}
    >
      {(errorOf) => (
        <View style={styles.form}>
          <Segmented
            label="Type"
            options={TYPES}
            value={input.type}
            onChange={(type) => change({ type })}
          />
          <TextField
            label="Title"
            defaultValue={initial.title}
            onChangeText={(title) => change({ title })}
            error={errorOf('title')}
            autoFocus={!initial.noteId}
            returnKeyType="done"
          />
          <View style={styles.field}>
            <AppText variant="capitals">
              {input.repeat === 'none' ? 'Date and time' : 'Starting'}
            </AppText>
            <DatePicker
              label="Date and time"
              value={new Date(input.dueAt)}
              onChange={(date) => change({ dueAt: date.getTime() })}
            />
            {hasPassed && (
              <AppText variant="secondary" color={colors.gold}>
                This time has passed, so it will not ring.
              </AppText>
            )}
          </View>
          <View style={styles.field}>
            <AppText variant="capitals">Repeat</AppText>
            <Segmented
              label="Repeat"
              options={REPEAT_OPTIONS}
              value={input.repeat}
              onChange={(repeat) => change({ repeat })}
            />
          </View>
        </View>
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({ form: { gap: space.md }, field: { gap: space.xs } });
