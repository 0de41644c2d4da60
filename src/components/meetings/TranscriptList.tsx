import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { space } from '@/constants/theme';
import { placeAt, type TimelineRow } from '@/services/meetings/timeline';
import type { Player } from '@/services/playback/player';
import type { TranscriptSegment } from '@/types/meeting';
import { Aside } from './Aside';
import { TranscriptLine } from './TranscriptLine';

/** The current line is brought this far down the list, leaving what led up to it in view. */
const READING_HEIGHT = 0.25;
/** A move of more rows than this is a seek, and not the next line after a jotting or a gap. */
const LONGEST_STEP = 3;

interface Props {
  timeline: TimelineRow[];
  /** Shows only these. */
  found: { rows: TimelineRow[]; pattern: RegExp } | null;
  player: Player;
  onCorrect(line: TranscriptSegment): void;
}

export function TranscriptList({ timeline, found, player, onCorrect }: Props) {
  const list = useRef<FlashListRef<TimelineRow>>(null);
  const [isDrawn, setIsDrawn] = useState(false);
  const isStill = useReducedMotion();
  const place = useStore(player.state, ({ positionMs }) =>
    positionMs === null ? -1 : placeAt(timeline, positionMs),
  );
  const isFollowing = isDrawn && !found;

  const lastPlace = useRef(-Infinity);
  useEffect(() => {
    if (!isFollowing || place < 0 || !list.current) return;
    const before = lastPlace.current;
    lastPlace.current = place;
    const { startIndex, endIndex } = list.current.computeVisibleIndices();
    const isStep = Math.abs(place - before) <= LONGEST_STEP;
    const isReadingElsewhere = isStep && (before < startIndex || before > endIndex);
    if (isReadingElsewhere || (place > startIndex && place < endIndex)) return;
    void list.current.scrollToIndex({
      index: place,
      viewPosition: READING_HEIGHT,
      animated: isStep && !isStill,
    });
  }, [isFollowing, isStill, place]);

  return (
    <FlashList
      ref={list}
      data={found?.rows ?? timeline}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      onLoad={() => setIsDrawn(true)}
      maintainVisibleContentPosition={{ disabled: !!found }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.padded}
      renderItem={({ item: row }) =>
        row.type === 'line' ? (
          <TranscriptLine
            line={row.line}
            opensTurn={row.opensTurn}
            isCurrent={row.key === timeline[place]?.key}
            pattern={found?.pattern}
            onPlay={player.playFrom}
            onCorrect={onCorrect}
          />
        ) : (
          <View style={styles.padded}>
            <Aside type={row.type} text={row.text} startMs={row.startMs} />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ padded: { padding: space.sm } });
