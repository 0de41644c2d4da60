import { useLive } from '@/store/live';
import { useServices } from '@/store/context';
import { Banner } from '../common/Banner';
import { Chip } from '../common/Chip';

const WORDS = {
  notifications: {
    message: 'Notifications are off, so reminders will not ring.',
    label: 'Turn on notifications',
  },
  exactAlarms: {
    message: '“Alarms and reminders” is off for Starkept, so Android may ring reminders late.',
    label: 'Allow alarms',
  },
};

/** Says what keeps reminders from ringing on time, if anything does. */
export function AlarmBanner() {
  const { calendar } = useServices();
  const { data: obstacle, refetch } = useLive(['alarmObstacle'], () => calendar.obstacle());
  if (!obstacle) return null;
  const { message, label } = WORDS[obstacle];
  return (
    <Banner tone="waiting" message={message}>
      <Chip label={label} onPress={() => calendar.removeObstacle().then(() => refetch())} />
    </Banner>
  );
}
