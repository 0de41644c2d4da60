import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '@/constants/colors';
import { space } from '@/constants/theme';
import { useSubscribersOnly } from '@/store/navigation';
import type { MeetingAction } from '@/types/meeting';
import { IconButton } from '../common/IconButton';

interface Props {
  action: MeetingAction;
  onChange(done: boolean): Promise<unknown>;
}

const drawn = () => new Promise<void>((go) => requestAnimationFrame(() => setTimeout(go)));

/** An action's tick. It shows at once, and goes back if it could not be saved. */
export function Tick({ action, onChange }: Props) {
  const [unsaved, setUnsaved] = useState<MeetingAction | null>(null);
  const { done = false } = unsaved ?? action;
  const toggle = useSubscribersOnly()(async () => {
    const changed = { ...action, done: !done };
    setUnsaved(changed);
    await drawn();
    await onChange(changed.done);
    setUnsaved((latest) => (latest === changed ? null : latest));
  });
  return (
    <IconButton
      role="checkbox"
      aria-checked={done}
      label={`Done: ${action.text}`}
      tone="quiet"
      icon={done ? 'checkmark-circle' : 'ellipse-outline'}
      iconColor={done ? colors.green : colors.textFaint}
      onPress={toggle}
      style={styles.tick}
    />
  );
}

const styles = StyleSheet.create({ tick: { marginLeft: -space.md } });
