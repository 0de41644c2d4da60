import { useServices } from '@/store/context';
import { useSubscribersOnly } from '@/store/navigation';
import { reportFailure } from '@/store/toasts';
import { Chip } from '../common/Chip';

/** The ways out for a note that has failed, or is still waiting to be processed. */
export function RetryOrRemove({ id, onRemove }: { id: string; onRemove(): unknown }) {
  const { notes, queue } = useServices();
  const retry = useSubscribersOnly()(async () => {
    if (reportFailure(await notes.retry(id))) queue.wake();
  });
  return (
    <>
      <Chip label="Retry" icon="refresh-outline" selected onPress={retry} />
      <Chip label="Remove" icon="trash-outline" onPress={onRemove} />
    </>
  );
}
