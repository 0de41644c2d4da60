import { sortBy, uniq } from 'es-toolkit/array';
import { useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { useStore } from 'zustand';
import { colors } from '@/constants/colors';
import { listenSize } from '@/constants/listen';
import { space } from '@/constants/theme';
import { continuesTurn, toTurns } from '@/services/listen/turns';
import { useServices } from '@/store/context';
import type { TranscriptSegment } from '@/types/meeting';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { IconButton } from '../common/IconButton';
import { SpeakerSheet } from './SpeakerSheet';
import { JottingRow, TurnRow } from './TranscriptRows';

/** Hours of speech are not all drawn: only this much, until the reader asks for more. */
const PAGE_ROWS = 40;

export function LiveTranscript({ placeholder }: { placeholder: string }) {
  const { listen } = useServices();
  const { lines, provisional, jottings } = useStore(listen.liveText);
  const turns = useMemo(() => toTurns(lines), [lines]);
  const scroller = useRef<ScrollView>(null);
  const lastScroll = useRef({ offset: 0, height: 0 });
  /** The first row drawn, held still while the reader has scrolled up; null while following. */
  const [heldFrom, setHeldFrom] = useState<number | null>(null);
  const [naming, setNaming] = useState<TranscriptSegment | null>(null);

  const latest = turns.at(-1);
  const open =
    provisional &&
    (latest && continuesTurn(latest, provisional) ? latest : { ...provisional, text: '' });
  const rows = sortBy(
    [...turns, ...(open && open !== latest ? [open] : []), ...jottings],
    ['startMs'],
  );
  const from = heldFrom ?? Math.max(0, rows.length - PAGE_ROWS);

  function onScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
    const now = { offset: contentOffset.y, height: contentSize.height };
    const isReaderGoingUp =
      now.offset < lastScroll.current.offset && now.height >= lastScroll.current.height;
    lastScroll.current = now;
    if (now.height - now.offset - layoutMeasurement.height < listenSize.followSlack)
      setHeldFrom(null);
    else if (isReaderGoingUp) setHeldFrom(from);
  }

  const scrollToEnd = () => scroller.current?.scrollToEnd({ animated: false });
  const follow = () => heldFrom === null && scrollToEnd();

  return (
    <View style={styles.fill}>
      <ScrollView
        ref={scroller}
        aria-label="Live transcript"
        role="region"
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => onScroll(nativeEvent)}
        onContentSizeChange={follow}
        onLayout={follow}
        contentContainerStyle={styles.rows}
      >
        {from > 0 && (
          <Chip
            label="Show earlier"
            onPress={() => setHeldFrom(Math.max(0, from - PAGE_ROWS))}
            style={styles.earlier}
          />
        )}
        {rows.length === 0 && (
          <AppText color={colors.textFaint} centered>
            {placeholder}
          </AppText>
        )}
        {rows
          .slice(from)
          .map((row) =>
            'speaker' in row ? (
              <TurnRow
                key={row.startMs}
                {...row}
                isLatest={row === latest}
                provisional={row === open ? provisional?.text : undefined}
                onPress={setNaming}
              />
            ) : (
              <JottingRow key={`jotting ${jottings.indexOf(row)}`} {...row} />
            ),
          )}
      </ScrollView>
      {heldFrom !== null && (
        <IconButton
          label="Jump to the latest"
          icon="arrow-down"
          iconColor={colors.cyan}
          round
          onPress={scrollToEnd}
          style={styles.jump}
        />
      )}
      {naming && (
        <SpeakerSheet
          turn={naming}
          known={uniq(lines.map(({ speaker }) => speaker)).filter(Boolean)}
          onClose={() => setNaming(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  rows: { gap: space.md, paddingVertical: space.sm },
  earlier: { alignSelf: 'center' },
  jump: { position: 'absolute', right: 0, bottom: space.xs },
});
