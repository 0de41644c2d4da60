import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { colors } from '@/constants/colors';
import { space } from '@/constants/theme';
import { useServices } from '@/store/context';
import { useSubscribersOnly } from '@/store/navigation';
import { reportFailure } from '@/store/toasts';
import type { Note } from '@/types/note';
import type { JobProgress } from '@/types/queue';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { ProgressBar } from '../common/ProgressBar';

export function ProgressCard({ label, fraction = 0 }: JobProgress) {
  return (
    <Card style={styles.card}>
      <AppText variant="secondary" color={colors.gold}>
        {label}
      </AppText>
      <ProgressBar label={label} fraction={fraction} />
    </Card>
  );
}

export function ReadingStatus({ note: { id, status, problem } }: { note: Note }) {
  const { queue, notes, capture } = useServices();
  const step = useStore(queue.progress, (progress) => progress[id]);
  const subscribersOnly = useSubscribersOnly();
  if (status === 'ready') return null;
  if (status === 'processing')
    return <ProgressCard {...(step ?? { label: 'Waiting to be read…' })} />;
  return (
    <Banner tone="failed" title="Kept, but not read" message={problem ?? 'The reading broke off.'}>
      <Chip
        selected
        label="Retry"
        icon="refresh-outline"
        onPress={subscribersOnly(async () => reportFailure(await notes.retry(id)))}
      />
      <Chip
        label="Leave unread"
        onPress={subscribersOnly(async () => reportFailure(await capture.leaveUnread(id)))}
      />
    </Banner>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm } });
