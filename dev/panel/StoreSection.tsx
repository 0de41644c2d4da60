import { useStore } from 'zustand';
import { Choice, Section } from './controls';
import { useWorld } from './world';

const STATES = { trial: 'Free trial', active: 'Active', expired: 'None or expired' };

const BEHAVIOURS = {
  working: 'Works',
  pending: 'Leaves purchases pending',
  cancelled: 'User cancels',
  refused: 'Refuses purchases',
  unreachable: 'Unreachable',
};

export function StoreSection() {
  const { store, setEntitlement } = useWorld().device.billing;
  const { entitlement, fault } = useStore(store);
  return (
    <Section title="Store">
      <Choice
        label="Subscription"
        options={STATES}
        value={entitlement.state}
        onChange={(state) => setEntitlement(state)}
      />
      <Choice
        label="The store"
        options={BEHAVIOURS}
        value={fault ?? 'working'}
        onChange={(behaviour) =>
          store.setState({ fault: behaviour === 'working' ? null : behaviour })
        }
      />
    </Section>
  );
}
