import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ENTITY_LOOKS } from '@/constants/looks';
import { space } from '@/constants/theme';
import type { CountedEntity } from '@/services/names';
import { counted } from '@/services/text/counted';
import { useLive } from '@/store/live';
import { askAboutName, openNote, useSubscribersOnly } from '@/store/navigation';
import { PAGE_SIZE } from '@/store/notes';
import type { NoteSummary } from '@/types/note';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { NotLoaded } from '../common/EmptyState';
import { IconTile } from '../common/IconTile';
import { Sheet } from '../common/Sheet';
import { NoteList } from './NoteList';
import { NoteRow } from './NoteRow';

const MOST_IN_A_SHORT_SHEET = 8;

/** The notes that share a person, place or topic. */
export function NameSheet({ entity, onClose }: { entity: CountedEntity; onClose(): void }) {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useLive(
    ['notes-with', entity.id, limit],
    ({ names }) => names.notesWith(entity.id, limit),
    { keepPrevious: true, follows: 'index' },
  );
  const ask = useSubscribersOnly()(() => {
    onClose();
    askAboutName(entity.name);
  });
  function open(note: NoteSummary) {
    onClose();
    openNote(note);
  }
  const look = ENTITY_LOOKS[entity.type];
  const isLong = entity.noteCount > MOST_IN_A_SHORT_SHEET;
  const notes = query.data;

  return (
    <Sheet title={entity.name} onClose={onClose} tall={isLong}>
      <View style={styles.summary}>
        <IconTile {...look} />
        <View style={styles.grow}>
          <AppText variant="control">{look.label}</AppText>
          <AppText variant="secondary">{counted(entity.noteCount, 'note')}</AppText>
        </View>
        <Chip label="Ask about this" icon="sparkles-outline" selected onPress={ask} />
      </View>
      {!notes ? (
        <NotLoaded query={query} />
      ) : isLong ? (
        <NoteList
          data={notes.map((note) => ({ note }))}
          renderItem={({ item }) => <NoteRow {...item} onPress={open} />}
          onEndReached={() => notes.length === limit && setLimit(limit * 2)}
        />
      ) : (
        notes.map((note) => <NoteRow key={note.id} note={note} onPress={open} />)
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  grow: { flexGrow: 1 },
});
