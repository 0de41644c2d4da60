import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { KIND_LOOKS, type Look } from '@/constants/looks';
import { space } from '@/constants/theme';
import { useServices } from '@/store/context';
import { openNote } from '@/store/navigation';
import { reportFailure } from '@/store/toasts';
import type { Exchange, Reply } from '@/types/assistant';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { IconTile } from '../common/IconTile';

const UNDONE: Look = { label: 'Undone', icon: 'arrow-undo-outline', color: colors.textSoft };

function lookOf({ did, note, undo }: Reply): Look {
  if (did === 'listen') return { ...KIND_LOOKS.meeting, label: 'Listen' };
  if (did !== 'remember') return KIND_LOOKS[note?.kind ?? 'reminder'];
  return {
    label: undo ? 'Remembered' : 'Already remembered',
    icon: 'checkmark',
    color: colors.green,
  };
}

interface Props {
  exchange: Exchange;
  reply: Reply;
  onOpen?(): void;
}

/** What a command did, and the ways to change it. */
export function DoneCard({ exchange, reply, onOpen }: Props) {
  const { conversation } = useServices().assistant;
  const { isUndone } = exchange;
  const { did, note, undo, fact, text } = reply;
  const look = isUndone ? UNDONE : lookOf(reply);

  function open() {
    onOpen?.();
    if (note) openNote(note);
    else router.push('/listen');
  }

  return (
    <Card style={styles.card}>
      <IconTile {...look} />
      <View style={styles.words}>
        <AppText variant="strong">{look.label}</AppText>
        <AppText variant="secondary" style={isUndone && styles.undone}>
          {fact ?? text}
        </AppText>
        {!isUndone && (
          <View style={styles.actions}>
            {undo && (
              <Chip
                label="Undo"
                onPress={async () => reportFailure(await conversation.undo(exchange))}
              />
            )}
            <Chip label={did === 'listen' ? 'Open' : 'Edit'} onPress={open} />
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: space.md },
  words: { flex: 1 },
  undone: { textDecorationLine: 'line-through' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    marginTop: space.xs,
    marginBottom: -space.xs,
  },
});
