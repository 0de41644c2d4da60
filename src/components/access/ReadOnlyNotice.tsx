import { router } from 'expo-router';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';

export function ReadOnlyNotice() {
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
