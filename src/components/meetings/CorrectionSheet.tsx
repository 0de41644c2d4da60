import { mapValues } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { confirm } from '@/store/dialogs';
import type { Result } from '@/types/result';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';

const SHORT_FIELD = { maxLength: 120, returnKeyType: 'done' } as const;
const LONG_FIELD = { multiline: true, numberOfLines: 4, textAlignVertical: 'top' } as const;

interface Field {
  label: string;
  value: string;
  isLong?: boolean;
  suggestions?: string[];
}

interface Props<Name extends string> {
  title: string;
  fields: Record<Name, Field>;
  /** Null leaves the sheet open with no complaint. */
  onSave(values: NoInfer<Record<Name, string>>): Promise<Result<unknown> | null>;
  onRemove?(): Promise<Result<unknown>>;
  onClose(): void;
}

/** The one form for a meeting's title, summary, items and lines. */
export function CorrectionSheet<Name extends string>({
  title,
  fields,
  onSave,
  onRemove,
  onClose,
}: Props<Name>) {
  const [original] = useState(() => mapValues(fields, ({ value }: Field) => value));
  const [values, setValues] = useState(original);
  const [error, setError] = useState<string | null>(null);
  const isChanged = !isEqual(values, original);

  function finish(result: Result<unknown> | null) {
    if (result?.ok) onClose();
    else setError(result?.message ?? null);
  }

  const save = async () => (isChanged ? finish(await onSave(values)) : onClose());

  async function close() {
    const question = { title: 'Discard your changes?', message: 'They have not been saved.' };
    const ways = { label: 'Discard', cancelLabel: 'Keep editing', destructive: true };
    if (!isChanged || (await confirm({ ...question, ...ways }))) onClose();
  }

  async function remove() {
    const question = {
      title: 'Remove this?',
      message: 'It is taken out of the meeting’s file. The audio is not changed.',
    };
    if (onRemove && (await confirm({ ...question, label: 'Remove', destructive: true })))
      finish(await onRemove());
  }

  return (
    <Sheet title={title} onClose={close}>
      {(Object.keys(fields) as Name[]).map((name, place, names) => {
        const { label, isLong, suggestions = [] } = fields[name];
        const set = (text: string) => setValues((others) => ({ ...others, [name]: text }));
        return (
          <Fragment key={name}>
            <TextField
              label={label}
              value={values[name]}
              onChangeText={set}
              autoFocus={names.length === 1}
              error={place === 0 ? error : null}
              {...(isLong ? LONG_FIELD : { ...SHORT_FIELD, onSubmitEditing: save })}
            />
            {suggestions.length > 0 && (
              <View style={styles.suggestions}>
                {suggestions.map((text) => (
                  <Chip
                    key={text}
                    label={text}
                    selected={text === values[name]}
                    onPress={() => set(text)}
                  />
                ))}
              </View>
            )}
          </Fragment>
        );
      })}
      <View style={styles.buttons}>
        {onRemove && (
          <Button label="Remove" tone="destructive" onPress={remove} style={styles.fill} />
        )}
        <Button label="Save" onPress={save} style={styles.fill} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  buttons: { flexDirection: 'row', gap: space.sm, marginTop: space.sm },
  fill: { flex: 1 },
});
