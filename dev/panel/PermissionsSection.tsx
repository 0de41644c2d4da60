import { capitalize } from 'es-toolkit/string';
import { useStore } from 'zustand';
import type { PermissionName, PermissionState } from '@/types/system';
import { Choice, Section } from './controls';
import { useWorld } from './world';

const NAMES: PermissionName[] = ['microphone', 'speech', 'notifications', 'photos', 'calendar'];

const STATES: Record<PermissionState, string> = {
  undetermined: 'Not answered',
  granted: 'Allowed',
  limited: 'Limited',
  denied: 'Denied',
};

export function PermissionsSection() {
  const { permissions, lifecycle } = useWorld().device;
  const states = useStore(permissions.states);

  // On a phone this takes a trip to Settings and back.
  function change(name: PermissionName, state: PermissionState) {
    lifecycle.setState({ inFront: false });
    permissions.states.setState({ [name]: state });
    lifecycle.setState({ inFront: true });
  }

  return (
    <Section title="Permissions">
      <Choice
        label="When the app asks"
        options={STATES}
        value={useStore(permissions.prompt).answer}
        onChange={(answer) => permissions.prompt.setState({ answer })}
      />
      {NAMES.map((name) => (
        <Choice
          key={name}
          label={capitalize(name)}
          options={STATES}
          value={states[name] ?? 'undetermined'}
          onChange={(state) => change(name, state)}
        />
      ))}
    </Section>
  );
}
