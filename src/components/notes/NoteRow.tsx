import { StyleSheet, View, type PressableProps } from 'react-native';
import { useStore } from 'zustand';
import { colors } from '@/constants/colors';
import { KIND_LOOKS } from '@/constants/looks';
import { BAR_TEXT_SCALE, space } from '@/constants/theme';
import { shortWhen } from '@/services/text/times';
import { useServices } from '@/store/context';
import { useIsBeingRecorded } from '@/store/listen';
import { openNote } from '@/store/navigation';
import type { MarkedText, NoteKind, NoteSummary } from '@/types/note';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Marked } from '../common/Marked';
import { NoteTile } from './NoteTile';

type OtherActions = 'onLongPress' | 'accessibilityActions' | 'onAccessibilityAction';

interface Props extends Pick<PressableProps, OtherActions> {
  note: NoteSummary;
  /** A search hit's title and snippet, with the match marked. */
  title?: MarkedText;
  snippet?: MarkedText;
  onPress?(note: NoteSummary): unknown;
}

/** For a note that is all title. */
const IN_PLACE_OF_SNIPPET: Partial<Record<NoteKind, string>> = {
  fact: 'Remembered for you',
  note: 'No more text',
};

function SecondLine({ note, snippet }: Pick<Props, 'note' | 'snippet'>) {
  const step = useStore(useServices().queue.progress, (progress) => progress[note.id]?.label);
  if (useIsBeingRecorded(note.id)) {
    return (
      <AppText variant="secondary" color={colors.cyan}>
        Still recording
      </AppText>
    );
  }
  if (note.status === 'failed') {
    return (
      <AppText variant="secondary" color={colors.red}>
        {note.problem ?? 'This could not be finished.'}
      </AppText>
    );
  }
  const isProcessing = note.status === 'processing';
  const words = snippet?.text ? (
    <Marked {...snippet} />
  ) : (
    note.snippet || IN_PLACE_OF_SNIPPET[note.kind] || KIND_LOOKS[note.kind].label
  );
  return (
    <AppText variant="secondary" numberOfLines={1} color={isProcessing ? colors.gold : undefined}>
      {isProcessing ? (step ?? 'Processing…') : words}
    </AppText>
  );
}

export function NoteRow({ note, title, snippet, onPress = openNote, ...rest }: Props) {
  const { clock } = useServices().device;
  return (
    <Card {...rest} onPress={() => onPress(note)} style={styles.row}>
      <NoteTile note={note} />
      <View style={styles.fill}>
        <View style={styles.firstLine}>
          <AppText variant="strong" numberOfLines={2} style={styles.fill}>
            {title ? <Marked {...title} /> : note.title}
          </AppText>
          <AppText variant="time" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
            {shortWhen(note.updatedAt, clock.now())}
          </AppText>
        </View>
        <SecondLine note={note} snippet={snippet} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  firstLine: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  fill: { flex: 1 },
});
