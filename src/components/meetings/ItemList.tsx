import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, type ListRenderItem } from 'react-native';
import { space } from '@/constants/theme';
import type { ItemList as ListName } from '@/services/meetings/corrections';
import { useServices } from '@/store/context';
import { reportFailure } from '@/store/toasts';
import type { MeetingAction } from '@/types/meeting';
import { ActionReminder } from '../calendar/ActionReminder';
import { EmptyState } from '../common/EmptyState';
import { RowGap } from '../common/RowGap';
import { ItemCard } from './ItemCard';
import { ItemSheet } from './ItemSheet';
import type { PlayingProps } from './parts';

/** On the smallest phone. */
const A_SCREENFUL = 3;
const NOTHING = {
  keyPoints: { icon: 'list-outline', title: 'No key points' },
  decisions: { icon: 'flag-outline', title: 'No decisions' },
  actions: { icon: 'checkbox-outline', title: 'No actions' },
} as const;

interface Props extends PlayingProps {
  list: ListName;
  /** These scroll with the items. */
  above: ReactElement | null;
  below?: ReactElement;
}

export function ItemList({ note, meeting, player, list, above, below }: Props) {
  const { meetings } = useServices();
  const [openPlace, setOpenPlace] = useState(-1);
  const [corrected, setCorrected] = useState<MeetingAction | null>(null);
  const tick = (action: MeetingAction, done: boolean) =>
    meetings.correctItem(note.id, list, action, { done }).then(reportFailure);
  const items: MeetingAction[] = meeting[list];
  const isSummaryAlone = list === 'jottings' && items.length === 0;

  const lineAt = ({ startMs }: MeetingAction) =>
    meeting.transcript.filter((line) => line.startMs <= (startMs ?? -1)).at(-1);

  const drawItem: ListRenderItem<MeetingAction> = ({ item, index: place }) => (
    <ItemCard
      item={item}
      canPlay={!!meeting.audioPath}
      source={place === openPlace ? lineAt(item) : undefined}
      onOpen={(startMs) => {
        setOpenPlace(place);
        player.playFrom(startMs);
      }}
      onCorrect={() => setCorrected(item)}
      onTick={list === 'actions' ? (done) => tick(item, done) : undefined}
      trailing={
        list === 'actions' &&
        (!item.done || !!item.reminderId) && <ActionReminder meeting={note} action={item} />
      }
    />
  );

  return (
    <>
      <FlatList
        data={items}
        renderItem={drawItem}
        ItemSeparatorComponent={RowGap}
        initialNumToRender={A_SCREENFUL}
        maxToRenderPerBatch={A_SCREENFUL}
        windowSize={3}
        // Clipping can keep the summary from being selected on Android.
        removeClippedSubviews={false}
        ListHeaderComponent={above}
        ListHeaderComponentStyle={[styles.above, isSummaryAlone && styles.fill]}
        ListEmptyComponent={
          list === 'jottings' ? null : (
            <EmptyState
              {...NOTHING[list]}
              message="None were heard in this meeting. The transcript has every word."
            />
          )
        }
        ListFooterComponent={below}
        ListFooterComponentStyle={styles.below}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.fill, styles.margins]}
      />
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

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  above: { gap: space.sm, paddingBottom: space.sm },
  below: { gap: space.sm },
  margins: { padding: space.lg },
});
