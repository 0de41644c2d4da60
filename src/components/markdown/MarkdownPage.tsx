import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { Links } from 'marked';
import { memo, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/constants/theme';
import { definitionsIn } from '@/services/editor/dialect';
import { cutForReading, type Piece } from '@/services/editor/pieces';
import { rowsOf, withTitle } from '@/services/editor/rows';
import { ReadingContext, type Reading } from './reading';
import { RowView } from './RowView';

/** Some of what leads up to a highlight stays in view above it. */
const ROOM_ABOVE = 2 * size.header;

interface PieceProps {
  body: string;
  piece: Piece;
  definitions: Links;
  hasTitle: boolean;
}

const PieceView = memo(function PieceView({ body, piece, definitions, hasTitle }: PieceProps) {
  const rows = rowsOf(body, piece, definitions);
  return (
    <View style={styles.margins}>
      {(hasTitle ? withTitle(rows) : rows).map((row, place) => (
        <RowView key={place} row={row} />
      ))}
    </View>
  );
});

interface Props extends Reading {
  body: string;
  /** Whether the first line is the note's title. */
  hasTitle: boolean;
  above: ReactElement;
  below: ReactElement | null;
}

/** A whole note of any length: only the pieces near the screen are parsed and drawn. */
export function MarkdownPage({ body, hasTitle, above, below, ...reading }: Props) {
  const list = useRef<FlashListRef<Piece>>(null);
  const [focus] = useState(reading.highlight?.start);
  const pieces = useMemo(() => cutForReading(body, focus), [body, focus]);
  const definitions = useMemo(() => definitionsIn(body), [body]);

  function showHighlight() {
    const index = focus === undefined ? -1 : pieces.findIndex(({ end }) => focus < end);
    if (index >= 0)
      void list.current?.scrollToIndex({ index, viewOffset: -ROOM_ABOVE, animated: false });
  }

  return (
    <ReadingContext value={reading}>
      <FlashList
        ref={list}
        data={pieces}
        renderItem={({ item, index }) => (
          <PieceView {...{ body, definitions }} piece={item} hasTitle={hasTitle && index === 0} />
        )}
        onLoad={showHighlight}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={above}
        ListHeaderComponentStyle={[styles.margins, styles.above]}
        ListFooterComponent={below}
        ListFooterComponentStyle={[styles.margins, styles.below]}
      />
    </ReadingContext>
  );
}

const styles = StyleSheet.create({
  margins: { paddingHorizontal: space.lg },
  above: { gap: space.sm, paddingTop: space.md, paddingBottom: space.xs },
  below: { gap: space.sm, paddingTop: space.md, paddingBottom: space.xl },
});
