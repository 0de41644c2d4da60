import { useState } from 'react';
import type { ItemList as ListName } from '@/services/meetings/corrections';
import { useServices } from '@/store/context';
import { useSubscribersOnly } from '@/store/navigation';
import { reportFailure } from '@/store/toasts';
import type { MeetingAction } from '@/types/meeting';
import { ActionReminder } from '../calendar/ActionReminder';
import { EmptyState } from '../common/EmptyState';
import { ItemCard } from './ItemCard';
import { ItemSheet } from './ItemSheet';
import type { PlayingProps } from './parts';

const NOTHING = {
  keyPoints: { icon: 'list-outline', title: 'No key points' },
  decisions: { icon: 'flag-outline', title: 'No decisions' },
  actions: { icon: 'checkbox-outline', title: 'No actions' },
} as const;

export function ItemList({ note, meeting, player, list }: PlayingProps & { list: ListName }) {
  const { meetings } = useServices();
  const [openPlace, setOpenPlace] = useState(-1);
  const [corrected, setCorrected] = useState<MeetingAction | null>(null);
  const tick = useSubscribersOnly()((action: MeetingAction) =>
    meetings.correctItem(note.id, list, action, { done: !action.done }).then(reportFailure),
  );
  const items: MeetingAction[] = meeting[list];
  if (items.length === 0 && list !== 'jottings') {
    return (
      <EmptyState
        {...NOTHING[list]}
        message="None were heard in this meeting. The transcript has every word."
      />
    );
  }

  const lineAt = ({ startMs }: MeetingAction) =>
    meeting.transcript.filter((line) => line.startMs <= (startMs ?? -1)).at(-1);

  return (
    <>
      {items.map((item, place) => (
        <ItemCard
          key={place}
          item={item}
          canPlay={!!meeting.audioPath}
          source={place === openPlace ? lineAt(item) : undefined}
          onOpen={(startMs) => {
            setOpenPlace(place);
            player.playFrom(startMs);
          }}
          onCorrect={() => setCorrected(item)}
          onTick={list === 'actions' ? () => tick(item) : undefined}
          trailing={
            list === 'actions' &&
            (!item.done || !!item.reminderId) && <ActionReminder meeting={note} action={item} />
          }
        />
      ))}
      {corrected && (
        <ItemSheet
          note={note}
          meeting={meeting}
          list={list}
          item={corrected}
          onClose={() => setCorrected(null)}
        />
      )}
    </>
  );
}
