import { Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { KIND_LOOKS } from '@/constants/looks';
import { space } from '@/constants/theme';
import { SNOOZE_MINUTES } from '@/services/calendar/reminders';
import { storageFailure } from '@/services/storageFailure';
import { useServices } from '@/store/context';
import { reportFailure } from '@/store/toasts';
import { Banner } from '../common/Banner';
import { Chip } from '../common/Chip';
import { IconButton } from '../common/IconButton';
import { ListRow, SwitchRow } from '../common/ListRow';

const STEP_MINUTES = 5;
const { color } = KIND_LOOKS.reminder;

const MIRROR_DETAIL =
  Platform.OS === 'android'
    ? 'Copies titles and times to the phone’s calendar, where other apps can read them'
    : 'Copies titles and times to the phone’s calendar, which may sync to your account';

function SnoozeLength() {
  const { snoozeMinutes } = useServices().calendar;
  const minutes = useStore(snoozeMinutes);
  const stepTo = (next: number) => ({
    disabled: next < SNOOZE_MINUTES.least || next > SNOOZE_MINUTES.most,
    onPress: () =>
      snoozeMinutes.set(next).catch((error: unknown) => reportFailure(storageFailure(error))),
  });
  return (
    <ListRow
      icon="alarm-outline"
      color={color}
      title="Snooze"
      detail={`${minutes} minutes`}
      trailing={
        <View style={styles.stepper}>
          <IconButton label="Shorter snooze" icon="remove" {...stepTo(minutes - STEP_MINUTES)} />
          <IconButton label="Longer snooze" icon="add" {...stepTo(minutes + STEP_MINUTES)} />
        </View>
      }
    />
  );
}

export function CalendarSettings() {
  const { calendar, device } = useServices();
  const { mirror } = calendar;
  const isOn = useStore(mirror.mirrored, Boolean);
  const problem = useStore(mirror.problem);
  return (
    <>
      <SnoozeLength />
      <SwitchRow
        icon="calendar-outline"
        color={color}
        title="Mirror to calendar"
        detail={MIRROR_DETAIL}
        isOn={isOn}
        onChange={isOn ? mirror.turnOff : mirror.turnOn}
      />
      {problem && (
        <Banner tone="failed" message={problem.message}>
          {problem.reason === 'denied' && (
            <Chip label="Open Settings" onPress={device.permissions.openSettings} />
          )}
        </Banner>
      )}
    </>
  );
}

const styles = StyleSheet.create({ stepper: { flexDirection: 'row', gap: space.xs } });
