import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { useStore } from 'zustand';
import { reinstall, restart } from '../browser/host';
import { Action, Section, Toggle } from './controls';
import { useWorld } from './world';

const LEAPS = {
  '+2 min': 2 * millisecondsInMinute,
  '+10 min': 10 * millisecondsInMinute,
  '+1 hour': millisecondsInHour,
  '+1 day': millisecondsInDay,
};

export function PhoneSection() {
  const { clock, lifecycle } = useWorld().device;
  useStore(clock.shift);
  return (
    <Section title="Phone and clock">
      <Toggle
        label="Starkept is in front"
        value={useStore(lifecycle).inFront}
        onChange={(inFront) => lifecycle.setState({ inFront })}
      />
      <p>Clock last read {format(clock.now(), 'EEE d MMM, HH:mm')}</p>
      {Object.entries(LEAPS).map(([label, ms]) => (
        <Action key={label} label={label} run={() => clock.pass(ms)} />
      ))}
      <Action label="Set back 1 hour" run={() => clock.set(clock.now() - millisecondsInHour)} />
      <Action label="Kill and restart" run={restart} />
      <Action label="Reset to a fresh install" run={reinstall} />
    </Section>
  );
}
