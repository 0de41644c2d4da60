import { colors } from '@/constants/colors';
import { useSubscribersOnly } from '@/store/navigation';
import { IconButton } from '../common/IconButton';

export function CorrectButton({ label, onPress }: { label: string; onPress(): void }) {
  const correct = useSubscribersOnly()(onPress);
  return (
    <IconButton
      label={label}
      icon="create-outline"
      tone="quiet"
      iconColor={colors.textFaint}
      onPress={correct}
    />
  );
}
