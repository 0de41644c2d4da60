import { useStore } from 'zustand';
import { STORE } from '@/constants/store';
import { shortDate } from '@/services/text/times';
import { useServices } from '@/store/context';
import { PLAN_WORDS } from '../access/PlanCard';
import { ReadOnlyNotice } from '../access/ReadOnlyNotice';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';

export function SubscriptionSettings() {
  const { subscription, device } = useServices();
  const { plan, state, expiresAt } = useStore(subscription.entitlement);
  if (state === 'expired' || plan === 'none') return <ReadOnlyNotice />;
  const now = device.clock.now();
  const until = expiresAt && expiresAt > now ? ` until ${shortDate(expiresAt, now)}` : '';
  return (
    <ListRow
      icon="star-outline"
      title={`${PLAN_WORDS[plan].name} plan`}
      detail={`${state === 'trial' ? 'Free trial' : 'Active'}${until}`}
      trailing={<Icon name="open-outline" />}
      onPress={() => device.systemUi.openUrl(STORE.subscriptions)}
    />
  );
}
