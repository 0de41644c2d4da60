import { millisecondsInMinute } from 'date-fns/constants';
import { useStore } from 'zustand';
import { Action, Choice, Section } from './controls';
import { useWorld } from './world';

const OUTCOMES = {
  passed: 'Recognise the owner',
  failed: 'Fail',
  lockedOut: 'Locked out',
  noPasscode: 'Phone has no passcode',
  cannotAsk: 'Cannot be shown',
};

export function LockSection() {
  const { guard, lifecycle, clock } = useWorld().device;

  function leaveAndReturn() {
    lifecycle.setState({ inFront: false });
    clock.pass(2 * millisecondsInMinute);
    lifecycle.setState({ inFront: true });
  }

  return (
    <Section title="Lock">
      <Choice
        label="Biometrics"
        options={OUTCOMES}
        value={useStore(guard.biometrics).outcome}
        onChange={(outcome) => guard.biometrics.setState({ outcome })}
      />
      <Action label="Leave for 2 min and return" run={leaveAndReturn} />
    </Section>
  );
}
