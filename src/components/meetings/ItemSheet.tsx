import type { ItemList } from '@/services/meetings/corrections';
import { speakersOf } from '@/services/meetings/turns';
import { useServices } from '@/store/context';
import type { MeetingAction } from '@/types/meeting';
import { CorrectionSheet } from './CorrectionSheet';
import type { MeetingProps } from './parts';

const NOUNS = {
  keyPoints: 'key point',
  decisions: 'decision',
  actions: 'action',
  jottings: 'jotting',
};

interface Props extends MeetingProps {
  list: ItemList;
  item: MeetingAction;
  onClose(): void;
}

export function ItemSheet({ note, meeting, list, item, onClose }: Props) {
  const { meetings } = useServices();
  const text = { label: 'Words', value: item.text, isLong: true };
  const owner = {
    label: 'Owner',
    value: item.owner ?? '',
    suggestions: speakersOf(meeting.transcript),
  };
  const due = { label: 'Due', value: item.due ?? '' };
  const sheet = {
    title: `Correct this ${NOUNS[list]}`,
    onSave: (changes: Partial<MeetingAction>) => meetings.correctItem(note.id, list, item, changes),
    onRemove: () => meetings.removeLine(note.id, list, item),
    onClose,
  };
  return list === 'actions' ? (
    <CorrectionSheet {...sheet} fields={{ text, owner, due }} />
  ) : (
    <CorrectionSheet {...sheet} fields={{ text }} />
  );
}
