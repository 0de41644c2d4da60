import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameMonth } from 'date-fns/isSameMonth';
import { chunk } from 'es-toolkit/array';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { KIND_LOOKS } from '@/constants/looks';
import { BAR_TEXT_SCALE, radius, size, space } from '@/constants/theme';
import { dayOf } from '@/services/calendar/occurrences';
import { counted } from '@/services/text/counted';
import type { Occurrence, Span } from '@/types/calendar';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

const MAX_DOTS = 3;

interface Props {
  /** Whole weeks. */
  span: Span;
  byDay: Partial<Record<string, Occurrence[]>>;
  chosen: number;
  now: number;
  onChoose(day: number): void;
}

function Day({ day, byDay, chosen, now, onChoose }: Props & { day: number }) {
  const items = byDay[dayOf(day)] ?? [];
  const [isChosen, isToday] = [isSameDay(day, chosen), isSameDay(day, now)];
  const ink = isSameMonth(day, chosen) ? colors.text : colors.textFaint;
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      aria-label={`${isToday ? 'Today, ' : ''}${format(day, 'EEEE d MMMM')}, ${counted(items.length, 'item')}`}
      onPress={() => onChoose(day)}
      style={[styles.day, isChosen && styles.chosen]}
    >
      <AppText
        variant="amount"
        color={isToday ? colors.cyan : ink}
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
      >
        {format(day, 'd')}
      </AppText>
      <View style={styles.dots}>
        {items.slice(0, MAX_DOTS).map(({ reminder, state }) => {
          const backgroundColor =
            state === 'done' ? colors.violet : KIND_LOOKS[reminder.type].color;
          return <View key={reminder.noteId} style={[styles.dot, { backgroundColor }]} />;
        })}
      </View>
    </Touchable>
  );
}

export function DayGrid(props: Props) {
  const { start, end } = props.span;
  const weeks = chunk(eachDayOfInterval({ start, end: end - 1 }).map(Number), 7);
  return (
    <View role="radiogroup" aria-label="Day" style={styles.grid}>
      <View aria-hidden style={[styles.week, styles.names]}>
        {weeks[0]?.map((day) => (
          <AppText
            key={day}
            variant="capitals"
            centered
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
            style={styles.name}
          >
            {format(day, 'EEE')}
          </AppText>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map((day) => (
            <Day key={day} day={day} {...props} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Seven thumb-sized days need the margins too on the narrowest phones.
  grid: { alignSelf: 'center', width: '100%', minWidth: 7 * size.target },
  week: { flexDirection: 'row' },
  names: { marginBottom: space.xs },
  name: { flex: 1 },
  day: {
    flex: 1,
    alignItems: 'center',
    gap: space.hair,
    borderRadius: radius.card,
    borderWidth: size.line,
    borderColor: 'transparent',
  },
  chosen: { backgroundColor: colors.selected, borderColor: colors.violetText },
  dots: { flexDirection: 'row', gap: space.hair, height: space.xs },
  dot: { width: space.xs, borderRadius: radius.round },
});
