import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { StyleSheet, View } from 'react-native';
import type { CalendarView } from '@/store/calendar';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { IconButton } from '../common/IconButton';

interface Props {
  view: CalendarView;
  chosen: number;
  now: number;
  /** Null is today, whichever day that is. */
  onChoose(day: number | null): void;
}

export function PeriodBar({ view, chosen, now, onChoose }: Props) {
  const step = (count: number) =>
    onChoose((view === 'week' ? addWeeks : addMonths)(chosen, count).getTime());
  return (
    <View style={styles.bar}>
      <AppText variant="heading" aria-live="polite" style={styles.name}>
        {format(chosen, 'MMMM yyyy')}
      </AppText>
      {!isSameDay(chosen, now) && <Chip label="Today" onPress={() => onChoose(null)} />}
      <IconButton
        label={`Previous ${view}`}
        icon="chevron-back"
        tone="quiet"
        onPress={() => step(-1)}
      />
      <IconButton
        label={`Next ${view}`}
        icon="chevron-forward"
        tone="quiet"
        onPress={() => step(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
});
