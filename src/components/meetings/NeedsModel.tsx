import { useServices } from '@/store/context';
import { useLive } from '@/store/live';
import { useSubscribersOnly } from '@/store/navigation';
import { reportFailure } from '@/store/toasts';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import type { MeetingProps } from './parts';

export function NeedsModel({ note, meeting: { language } }: MeetingProps) {
  const { meetings } = useServices();
  const write = useSubscribersOnly()(() => meetings.writeAgain(note).then(reportFailure));
  const { data: model } = useLive(
    ['model', language],
    ({ device }) => device.intelligence.checkAvailability(language),
    { follows: 'nothing' },
  );
  const cause = model && !model.ok ? `${model.message} ` : '';
  return (
    <EmptyState
      icon="sparkles-outline"
      title="Needs on-device intelligence"
      message={`${cause}The transcript is saved, so notes can be written later.`}
    >
      <Button label="Write notes" tone="plain" onPress={write} />
    </EmptyState>
  );
}
