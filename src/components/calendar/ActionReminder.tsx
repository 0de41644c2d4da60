import { colors } from '@/constants/colors';
import { briefMoment } from '@/services/calendar/wording';
import { useServices } from '@/store/context';
import { useLive } from '@/store/live';
import { openNote, useSubscribersOnly } from '@/store/navigation';
import { reportFailure } from '@/store/toasts';
import type { MeetingAction } from '@/types/meeting';
import type { Note } from '@/types/note';
import { Chip } from '../common/Chip';

interface Props {
  meeting: Note;
  action: MeetingAction;
}

function Offer({ meeting, action }: Props) {
  const { calendar } = useServices();
  const remind = useSubscribersOnly()(() => calendar.remindOf(meeting, action).then(reportFailure));
  return <Chip selected label="Remind me" icon="alarm-outline" onPress={remind} />;
}

function Linked({ meeting, action }: Props) {
  const { calendar, device } = useServices();
  const { data: reminder } = useLive(['actionReminder', action.reminderId], () =>
    calendar.reminderOf(action),
  );
  if (!reminder) return <Offer meeting={meeting} action={action} />;

  const when = briefMoment(reminder.dueAt, device.clock.now());
  return (
    <Chip
      label={when}
      aria-label={`Reminder set for ${when}`}
      icon="checkmark"
      iconColor={colors.green}
      onPress={() => openNote({ id: reminder.noteId, kind: reminder.type })}
    />
  );
}

export const ActionReminder = (props: Props) =>
  props.action.reminderId ? <Linked {...props} /> : <Offer {...props} />;
