import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { Header } from '@/components/navigation/Header';

export default function StarkeptScreen() {
  return (
    <Screen isTab>
      <Header title="Starkept" status="0 notes" />
      <EmptyState title="Your brain is empty. Tap + or Listen to start." />
    </Screen>
  );
}
