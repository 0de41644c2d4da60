import { useDeferredValue, useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { isTranscribed } from '@/services/meetings/file/facts';
import { createTranscriptSearch, timelineOf } from '@/services/meetings/timeline';
import { counted } from '@/services/text/counted';
import { useHardwareBack } from '@/store/hardwareBack';
import type { TranscriptSegment } from '@/types/meeting';
import { AppText } from '../common/AppText';
import { EmptyState } from '../common/EmptyState';
import { IconButton } from '../common/IconButton';
import { TextField } from '../common/TextField';
import { LineSheet } from './LineSheet';
import type { PlayingProps } from './parts';
import { TranscriptList } from './TranscriptList';

const LONGEST_SEARCH = 200;

interface Props extends PlayingProps {
  /** The search takes the room of the title and tabs, which the keyboard would otherwise leave none of. */
  isSearching: boolean;
  onSearching(isSearching: boolean): void;
}

export function TranscriptTab({ note, meeting, player, isSearching, onSearching }: Props) {
  const [typed, setTyped] = useState('');
  const [corrected, setCorrected] = useState<TranscriptSegment | null>(null);
  const timeline = useMemo(() => timelineOf(meeting), [meeting]);
  const search = useMemo(
    () => (isSearching ? createTranscriptSearch(timeline) : null),
    [isSearching, timeline],
  );
  const wanted = useDeferredValue(typed);
  const found = useMemo(() => search?.(wanted) ?? null, [search, wanted]);

  function endSearch() {
    Keyboard.dismiss();
    setTyped('');
    onSearching(false);
  }
  useHardwareBack(endSearch, isSearching);

  if (meeting.transcript.length === 0 && !isSearching) {
    return isTranscribed(meeting.stage) ? (
      <EmptyState icon="mic-off-outline" title="No speech was heard" />
    ) : (
      <EmptyState
        icon="time-outline"
        title="No transcript yet"
        message="Lines appear here as they are recognised."
      />
    );
  }
  return (
    <View style={styles.fill}>
      <View style={styles.search}>
        <TextField
          label="Search the transcript"
          icon="search-outline"
          value={typed}
          onChangeText={setTyped}
          onFocus={() => onSearching(true)}
          maxLength={LONGEST_SEARCH}
          autoCorrect={false}
          returnKeyType="search"
          trailing={
            isSearching && (
              <IconButton label="End the search" icon="close" tone="quiet" onPress={endSearch} />
            )
          }
        />
        {!!found?.rows.length && (
          <AppText variant="capitals" aria-live="polite">
            {counted(found.rows.length, 'line')}
          </AppText>
        )}
      </View>
      {found?.rows.length === 0 ? (
        <EmptyState
          icon="search-outline"
          title="Nobody said that"
          message="Try fewer or other words."
        />
      ) : (
        <TranscriptList
          key={found ? wanted : ''}
          timeline={timeline}
          found={found}
          player={player}
          onCorrect={setCorrected}
        />
      )}
      {corrected && (
        <LineSheet
          note={note}
          meeting={meeting}
          line={corrected}
          onClose={() => setCorrected(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  search: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
});
