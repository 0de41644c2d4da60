import { useServices } from '@/store/context';
import { useSubscribersOnly } from '@/store/navigation';
import { reportFailure } from '@/store/toasts';
import { Banner } from '../common/Banner';
import { Chip } from '../common/Chip';
import type { MeetingProps } from './parts';

export function MeetingProblem({ note, meeting }: MeetingProps) {
  const { notes, meetings } = useServices();
  const subscribersOnly = useSubscribersOnly();
  if (!meeting.problem) return null;
  const isAboutNotes = meeting.stage === 'writing' && !note.fault;
  return (
    <Banner
      tone="failed"
      title={note.fault ? 'This meeting cannot be read' : 'This meeting is not finished'}
      message={meeting.problem}
    >
      <Chip
        selected
        label="Retry"
        icon="refresh"
        onPress={subscribersOnly(() => notes.retry(note.id).then(reportFailure))}
      />
      {isAboutNotes && (
        <Chip
          label="Keep it as it is"
          onPress={subscribersOnly(() => meetings.keepAsItIs(note.id).then(reportFailure))}
        />
      )}
    </Banner>
  );
}
