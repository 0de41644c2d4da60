import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { opacity, size, space, typography } from '@/constants/theme';
import { elapsed } from '@/services/text/times';
import type { MeetingAction, TranscriptSegment } from '@/types/meeting';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { CorrectButton } from './CorrectButton';
import { Tick } from './Tick';

interface Props {
  item: MeetingAction;
  canPlay: boolean;
  /** What was being said at its moment, once it has been tapped. */
  source?: TranscriptSegment;
  onOpen(startMs: number): void;
  onCorrect(): void;
  /** Only an action has one. */
  onTick?(done: boolean): Promise<unknown>;
  trailing: ReactNode;
}

export function ItemCard({ item, canPlay, source, onOpen, onCorrect, onTick, trailing }: Props) {
  const { text, startMs, owner = 'No owner named', due, done = false, details } = item;
  const open = () => startMs !== null && onOpen(startMs);
  return (
    // The whole card plays; screen readers reach the same through its moment.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={open}
      style={({ pressed }) => pressed && startMs !== null && styles.pressed}
    >
      <Card style={[styles.card, source && styles.open]}>
        <View style={styles.top}>
          <View style={styles.words}>
            <AppText
              variant="strong"
              color={done ? colors.textFaint : colors.text}
              style={done && styles.done}
            >
              {text}
            </AppText>
            {onTick && <AppText variant="secondary">{due ? `${owner} · ${due}` : owner}</AppText>}
            {!!details && <AppText variant="secondary">{details}</AppText>}
          </View>
          {onTick && <Tick action={item} onChange={onTick} />}
        </View>
        {source && (
          <AppText variant="secondary" style={styles.source}>
            {source.speaker && `${source.speaker}: `}“{source.text}”
          </AppText>
        )}
        <View style={styles.foot}>
          {startMs !== null && (
            <Touchable
              aria-label={`${canPlay ? 'Play from' : 'Show what was said at'} ${elapsed(startMs)}`}
              onPress={open}
              style={styles.moment}
            >
              <Icon
                name={canPlay ? 'play' : 'chatbox-outline'}
                color={colors.cyan}
                size={typography.moment.fontSize}
              />
              <AppText variant="moment" color={colors.cyan}>
                {elapsed(startMs)}
              </AppText>
            </Touchable>
          )}
          {trailing}
          <CorrectButton label={`Correct: ${text}`} onPress={onCorrect} />
        </View>
      </Card>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingLeft: space.md },
  open: { borderColor: colors.cyanEdge },
  pressed: { opacity: opacity.pressed },
  top: { flexDirection: 'row', alignItems: 'flex-start' },
  words: { flex: 1, paddingTop: space.md, paddingRight: space.md },
  done: { textDecorationLine: 'line-through' },
  source: {
    marginTop: space.sm,
    paddingHorizontal: space.md,
    borderLeftWidth: size.edge,
    borderLeftColor: colors.cyanEdge,
  },
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingBottom: space.xs,
  },
  moment: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginRight: 'auto' },
});
