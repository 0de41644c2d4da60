import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { KIND_LOOKS } from '@/constants/looks';
import { size, space } from '@/constants/theme';
import { elapsed, shortWhen } from '@/services/text/times';
import { useServices } from '@/store/context';
import { openNote } from '@/store/navigation';
import type { Source } from '@/types/assistant';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Marked } from '../common/Marked';
import { NoteTile } from '../notes/NoteTile';
import { Citation } from './Citation';

interface Props {
  source: Source;
  /** Its place among the sources that an answer cites. */
  place?: number;
  onOpen?(): void;
}

export function SourceCard({ source: { note, quote, range, startMs }, place, onOpen }: Props) {
  const { clock } = useServices().device;
  const { icon, color, label } = KIND_LOOKS[note.kind];

  function open() {
    onOpen?.();
    openNote(note, { range: range.end > range.start ? range : undefined, startMs });
  }

  return (
    <Card onPress={open} style={styles.card}>
      <View style={styles.row}>
        {place === undefined ? (
          <Icon name={icon} color={color} size={size.iconSmall} />
        ) : (
          <Citation place={place} />
        )}
        <AppText variant="strong" numberOfLines={1} style={styles.fill}>
          {quote.text === note.title ? label : note.title}
        </AppText>
        {startMs === null ? (
          <AppText variant="time">{shortWhen(note.createdAt, clock.now())}</AppText>
        ) : (
          <View style={styles.moment}>
            <Icon name="play" color={colors.cyan} size={space.md} />
            <AppText variant="moment" color={colors.cyan}>
              {elapsed(startMs)}
            </AppText>
          </View>
        )}
      </View>
      <View style={styles.row}>
        {!!note.thumbnail && <NoteTile note={note} />}
        <AppText variant="secondary" style={styles.fill}>
          “<Marked {...quote} />”
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
  moment: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
