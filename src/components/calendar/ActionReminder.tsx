import { colors } from '@/constants/colors';
import { briefMoment } from '@/services/calendar/wording';
import { useServices } from '@/store/context';
import { useLive } from '@/store/live';
import { openNote, useSubscribersOnly } from '@/store/navigation';
import { reportFailure } from '@/store/toasts';
import type { MeetingAction } from '@/types/meeting';
import type { Note } from '@/types/note';
import { Chip } from '../common/Chip';

export function ActionReminder({ meeting, action }: { meeting: Note; action: MeetingAction }) {
  const { calendar, device } = useServices();
  const remind = useSubscribersOnly()(() => calendar.remindOf(meeting, action).then(reportFailure));
  const { data: reminder } = useLive(['actionReminder', action.reminderId], () =>
    calendar.reminderOf(action),
  );
  if (!reminder) return <Chip selected label="Remind me" icon="alarm-outline" onPress={remind} />;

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
