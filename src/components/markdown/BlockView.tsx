import { dropRightWhile, dropWhile } from 'es-toolkit/array';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { CODE_TEXT, NOTE_TEXT } from '@/constants/notes';
import { size, space, type TextVariant } from '@/constants/theme';
import type { Row } from '@/services/editor/rows';
import type { Span } from '@/services/editor/spans';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Picture } from './Picture';
import { ReadingContext } from './reading';
import { Spans } from './Spans';
import { Table } from './Table';

const BY_LEVEL: TextVariant[] = ['body', 'display', 'heading'];

/** A picture takes a line to itself, between the runs of words around it. */
function splitAtPictures(spans: Span[]): Span[][] {
  const runs: Span[][] = [[]];
  for (const span of spans) {
    if (span.image) runs.push([span], []);
    else runs.at(-1)?.push(span);
  }
  const isBlank = ({ text, image }: Span) => !image && !text.trim();
  return runs
    .map((run) => dropRightWhile(dropWhile(run, isBlank), isBlank))
    .filter((run) => run.length > 0);
}

export function BlockView({ row }: { row: Row }) {
  const { onEditAt } = use(ReadingContext);
  const touch = onEditAt
    ? {
        onPress: () => onEditAt(row.end),
        suppressHighlighting: true,
        accessibilityRole: 'text' as const,
      }
    : { selectable: true };
  if (row.type === 'rule') return <View role="separator" style={styles.rule} />;
  if (row.type === 'table') return <Table {...row} />;
  if (row.type === 'code') {
    return (
      <Card>
        <AppText {...touch} style={styles.code}>
          <Spans spans={row.spans} />
        </AppText>
      </Card>
    );
  }

  const innermost = row.gutters.at(-1);
  const isDone = innermost?.type === 'item' && innermost.task?.isDone;
  return splitAtPictures(row.spans).map((run, place) =>
    run[0]?.image ? (
      <Picture key={place} target={run[0].image} description={run[0].text} />
    ) : (
      <AppText
        key={place}
        {...touch}
        {...(row.level > 0 && { role: 'heading', 'aria-level': row.level })}
        variant={BY_LEVEL[row.level] ?? 'strong'}
        color={isDone || innermost?.type === 'quote' ? colors.textSoft : undefined}
        style={[row.level === 0 && styles.paragraph, isDone && styles.done]}
      >
        <Spans spans={run} />
      </AppText>
    ),
  );
}

const styles = StyleSheet.create({
  paragraph: NOTE_TEXT,
  code: CODE_TEXT,
  done: { textDecorationLine: 'line-through' },
  rule: { height: size.line, marginVertical: space.sm, backgroundColor: colors.borderStrong },
});
