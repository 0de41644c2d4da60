import { colors } from '@/constants/colors';
import { useSubscribersOnly } from '@/store/navigation';
import type { NoteSummary } from '@/types/note';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';

interface Props {
  note: NoteSummary;
  onAsk(): unknown;
  onLink(): unknown;
  onDelete(): unknown;
  onClose(): void;
}

export function NoteMenu({ note, onAsk, onLink, onDelete, onClose }: Props) {
  const subscribersOnly = useSubscribersOnly();
  const closing = (action: () => unknown) => () => {
    onClose();
    subscribersOnly(action)();
  };
  return (
    <Sheet title={note.title} onClose={onClose}>
      <AppText variant="time">{note.path}</AppText>
      {!note.fault && (
        <>
          <ListRow icon="sparkles-outline" title="Ask about this" onPress={closing(onAsk)} />
          <ListRow icon="link-outline" title="Link to a note" onPress={closing(onLink)} />
        </>
      )}
      <ListRow icon="trash-outline" color={colors.red} title="Delete" onPress={closing(onDelete)} />
    </Sheet>
  );
}
