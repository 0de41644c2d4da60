import { useServices } from '@/store/context';
import { goBack, useSubscribersOnly } from '@/store/navigation';
import { useDeleteNote } from '@/store/notes';
import { reportFailure } from '@/store/toasts';
import { Banner } from '../common/Banner';
import { Chip } from '../common/Chip';
import { RetryOrRemove } from '../notes/RetryOrRemove';
import type { MeetingProps } from './parts';

export function MeetingProblem({ note, meeting }: MeetingProps) {
  const { meetings } = useServices();
  const deleteNote = useDeleteNote();
  const keep = useSubscribersOnly()(() => meetings.keepAsItIs(note.id).then(reportFailure));
  if (!meeting.problem) return null;
  return (
    <Banner
      tone="failed"
      title={note.fault ? 'This meeting cannot be read' : 'This meeting is not finished'}
      message={meeting.problem}
    >
      <RetryOrRemove id={note.id} onRemove={async () => (await deleteNote(note)) && goBack()} />
      {meeting.stage === 'writing' && !note.fault && (
        <Chip label="Keep it as it is" onPress={keep} />
      )}
    </Banner>
  );
}
