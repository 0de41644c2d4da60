import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { KIND_LOOKS } from '@/constants/looks';
import { size, space } from '@/constants/theme';
import { REPEAT_LABELS } from '@/services/calendar/wording';
import { dayName, timeOfDay } from '@/services/text/times';
import { useServices } from '@/store/context';
import { useSubscribersOnly } from '@/store/navigation';
import { reportFailure } from '@/store/toasts';
import type { Occurrence } from '@/types/calendar';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Touchable } from '../common/Touchable';

interface Props {
  occurrence: Occurrence;
  /** In its own note the title is already on screen, so the day takes its place. */
  showsDay?: boolean;
  onPress(): void;
}

function warningFor({ reminder, at, state, snoozedUntil }: Occurrence, now: number) {
  if (snoozedUntil && snoozedUntil > now) return `Snoozed until ${timeOfDay(snoozedUntil)}`;
  return state !== 'done' && at < now && reminder.type === 'reminder' ? 'Overdue' : null;
}

export function OccurrenceRow({ occurrence, showsDay, onPress }: Props) {
  const { calendar, device } = useServices();
  const subscribersOnly = useSubscribersOnly();
  const { reminder, at, state } = occurrence;
  const now = device.clock.now();
  const isDone = state === 'done';
  const look = KIND_LOOKS[reminder.type];
  const warning = warningFor(occurrence, now);
  const detail =
    warning ?? (reminder.repeat === 'none' ? look.label : REPEAT_LABELS[reminder.repeat]);
  return (
    <Card style={styles.row}>
      <Touchable
        onPress={onPress}
        accessibilityHint={`Edits the ${reminder.type}`}
        style={styles.main}
      >
        <IconTile {...look} />
        <View style={styles.words}>
          <AppText
            variant="strong"
            numberOfLines={2}
            color={isDone ? colors.textFaint : undefined}
            style={isDone && styles.struck}
          >
            {showsDay ? dayName(at, now) : reminder.title}
          </AppText>
          <AppText variant="secondary" color={warning ? colors.gold : undefined}>
            <AppText variant="moment" color={colors.violetText}>
              {timeOfDay(at)}
            </AppText>
            {`  ${detail}`}
          </AppText>
        </View>
      </Touchable>
      <Touchable
        role="checkbox"
        aria-checked={isDone}
        aria-label={`Done: ${reminder.title}`}
        onPress={subscribersOnly(() => calendar.setDone(occurrence, !isDone).then(reportFailure))}
        style={styles.check}
      >
        <Icon
          name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
          color={isDone ? colors.green : colors.textFaint}
          size={size.iconLarge}
        />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', padding: 0 },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    paddingRight: 0,
  },
  words: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
  check: { paddingHorizontal: space.md },
});
