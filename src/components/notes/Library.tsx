import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { StyleSheet, View } from 'react-native';
import type { KindFilter } from '@/constants/notes';
import { space } from '@/constants/theme';
import { useServices } from '@/store/context';
import { quoted, useNoteList } from '@/store/notes';
import { EmptyState, NotLoaded } from '../common/EmptyState';
import { SectionLabel } from '../common/SectionLabel';
import { NoteList } from './NoteList';
import { SwipeRow } from './SwipeRow';

interface Props {
  text: string;
  filter: KindFilter;
}

function periodOf(time: number, now: number): string {
  const daysAgo = differenceInCalendarDays(now, time);
  if (daysAgo < 2) return daysAgo === 1 ? 'Yesterday' : 'Today';
  return daysAgo < 7 ? 'Past week' : format(time, isSameYear(time, now) ? 'MMMM' : 'MMMM yyyy');
}

function Nothing({ text, filter: { kinds, label, hint } }: Props) {
  return text.trim() ? (
    <EmptyState
      icon="search-outline"
      title={`Nothing matches ${quoted(text.trim())}`}
      message={kinds ? `This looked only in ${label}. Try All.` : 'Try fewer or shorter words.'}
    />
  ) : (
    <EmptyState
      icon="document-text-outline"
      title={kinds ? `Nothing in ${label} yet` : 'No notes yet'}
      message={hint}
    />
  );
}

/** The notes by date, or the matches of a search, best first. */
export function Library({ text, filter }: Props) {
  const now = useServices().device.clock.now();
  const { query, rows, loadMore } = useNoteList(text, filter.kinds);
  function periodAt(place: number) {
    const row = rows?.[place];
    const isMatch = row?.snippet !== undefined;
    return row && !isMatch ? periodOf(row.note.updatedAt, now) : null;
  }
  return (
    <NoteList
      subject={`${filter.label} ${text}`}
      data={rows}
      renderItem={({ item, index }) => {
        const period = periodAt(index);
        return (
          <View style={styles.entry}>
            {period && period !== periodAt(index - 1) && <SectionLabel>{period}</SectionLabel>}
            <SwipeRow {...item} />
          </View>
        );
      }}
      onEndReached={loadMore}
      ListEmptyComponent={
        rows ? <Nothing text={text} filter={filter} /> : <NotLoaded query={query} />
      }
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  entry: { gap: space.sm },
});
