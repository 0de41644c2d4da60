import { useStore } from 'zustand';
import { useServices } from '@/store/context';
import { reportFailure } from '@/store/toasts';
import { SwitchRow } from '../common/ListRow';

export function LockSettings() {
  const { lock } = useServices();
  return (
    <SwitchRow
      icon="lock-closed-outline"
      title="Biometric lock"
      detail="At launch, and after a minute away"
      isOn={useStore(lock.state).isOn}
      onChange={async (isOn) => reportFailure(await lock.turn(isOn))}
    />
  );
}
