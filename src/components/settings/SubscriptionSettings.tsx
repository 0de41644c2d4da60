import { router } from 'expo-router';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { shortDate } from '@/services/text/times';
import { useServices } from '@/store/context';
import { PLAN_WORDS } from '../access/PlanCard';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';

const MANAGE_IN_STORE =
  Platform.OS === 'android'
    ? 'https://play.google.com/store/account/subscriptions'
    : 'https://apps.apple.com/account/subscriptions';

export function SubscriptionSettings() {
  const { subscription, device } = useServices();
  const { plan, state, expiresAt } = useStore(subscription.entitlement);
  if (state === 'expired' || plan === 'none') {
    return (
      <ListRow
        icon="star-outline"
        title="No subscription"
        detail="Your notes are read-only. See the plans."
        trailing={<Icon name="chevron-forward" />}
        onPress={() => router.push('/paywall')}
      />
    );
  }
  const now = device.clock.now();
  const until = expiresAt && expiresAt > now ? ` until ${shortDate(expiresAt, now)}` : '';
  return (
    <ListRow
      icon="star-outline"
      title={`${PLAN_WORDS[plan].name} plan`}
      detail={`${state === 'trial' ? 'Free trial' : 'Active'}${until}`}
      trailing={<Icon name="open-outline" />}
      onPress={() => device.systemUi.openUrl(MANAGE_IN_STORE)}
    />
  );
}
