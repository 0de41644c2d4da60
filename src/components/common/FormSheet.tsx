import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { confirm } from '@/store/dialogs';
import type { Failure, Result } from '@/types/result';
import { Banner } from './Banner';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface Props<Field extends string> {
  title: string;
  /** The failure reasons that are shown beside a field. Any other goes above Save. */
  fields: Field[];
  isChanged: boolean;
  save(): Promise<Result<unknown>>;
  onClose(): void;
  children(errorOf: (field: Field) => string | null): ReactNode;
  /** Goes under Save. */
  footer?: ReactNode;
}

/** A form that stays open until it has saved, and asks before dropping what was typed. */
export function FormSheet<Field extends string>({
  title,
  fields,
  isChanged,
  save,
  onClose,
  children,
  footer,
}: Props<Field>) {
  const [failure, setFailure] = useState<Failure | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const errorOf = (field: Field) => (failure?.reason === field ? failure.message : null);

  async function submit() {
    setIsSaving(true);
    const saved = await save().finally(() => setIsSaving(false));
    if (saved.ok) onClose();
    else setFailure(saved);
  }

  async function close() {
    const mayClose =
      !isChanged ||
      (await confirm({
        title: 'Discard your changes?',
        message: 'They have not been saved.',
        label: 'Discard',
        cancelLabel: 'Keep editing',
        destructive: true,
      }));
    if (mayClose) onClose();
  }

  return (
    <Sheet title={title} onClose={close}>
      {children(errorOf)}
      {failure && !fields.some(errorOf) && <Banner tone="failed" message={failure.message} />}
      <Button label="Save" busy={isSaving} onPress={submit} style={styles.save} />
      {footer}
    </Sheet>
  );
}

const styles = StyleSheet.create({ save: { marginTop: space.sm } });
