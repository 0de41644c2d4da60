import { startOfMinute } from 'date-fns/startOfMinute';
import { router } from 'expo-router';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { EmptyState, NotLoaded } from '@/components/common/EmptyState';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { RowGap } from '@/components/common/RowGap';
import { Screen } from '@/components/common/Screen';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Header } from '@/components/navigation/Header';
import { FolderNotice } from '@/components/notes/FolderNotice';
import { NewPurchaseSheet } from '@/components/spending/NewPurchaseSheet';
import { PurchaseMenu } from '@/components/spending/PurchaseMenu';
import { PurchaseRow } from '@/components/spending/PurchaseRow';
import { Totals } from '@/components/spending/Totals';
import { space } from '@/constants/theme';
import type { ListedPurchase } from '@/services/spending/purchaseTable';
import { useMinute } from '@/store/calendar';
import { useServices } from '@/store/context';
import { useLive } from '@/store/live';
import { useIsSubscribed, useSubscribersOnly } from '@/store/navigation';

const PAGE = 50;

export default function SpendingScreen() {
  const { device } = useServices();
  const isSubscribed = useIsSubscribed();
  const [limit, setLimit] = useState(PAGE);
  const [isAdding, setIsAdding] = useState(false);
  const [chosen, setChosen] = useState<ListedPurchase | null>(null);
  const add = useSubscribersOnly()(() => setIsAdding(true));
  // Totals run through now, so they also change with the clock.
  const query = useLive(
    ['spending', limit, startOfMinute(useMinute())],
    async ({ spending }) => ({
      totals: await spending.totals(),
      purchases: await spending.list(limit),
    }),
    { keepPrevious: true },
  );
  const { totals, purchases = [] } = query.data ?? {};

  return (
    <Screen isTab>
      <Header
        title="Spending"
        status={isSubscribed ? 'Added up on this phone' : 'Read-only'}
        trailing={<IconButton label="New purchase" icon="add" tone="primary" onPress={add} />}
      />
      {totals ? (
        <FlatList
          data={purchases}
          keyExtractor={({ noteId }) => noteId}
          renderItem={({ item }) => <PurchaseRow purchase={item} onPress={() => setChosen(item)} />}
          ItemSeparatorComponent={RowGap}
          onEndReached={() => purchases.length === limit && setLimit(limit + PAGE)}
          contentContainerStyle={styles.list}
          ListHeaderComponentStyle={styles.top}
          ListHeaderComponent={
            <>
              <FolderNotice />
              <Totals
                {...totals}
                currency={device.locale().currency ?? purchases[0]?.currency ?? ''}
              />
              <ListRow
                icon="flash-outline"
                title="Set up automation"
                detail="Log wallet payments as you pay"
                trailing={<Icon name="chevron-forward" />}
                onPress={() => router.push('/payment-automation')}
              />
              {purchases.length > 0 && <SectionLabel>Purchases</SectionLabel>}
            </>
          }
          ListEmptyComponent={
            <EmptyState
              icon="wallet-outline"
              title="No purchases yet"
              message="Tap + to add one. Then ask “How much did I spend this week?”"
            />
          }
        />
      ) : (
        <NotLoaded query={query} />
      )}
      {isAdding && <NewPurchaseSheet onClose={() => setIsAdding(false)} />}
      {chosen && <PurchaseMenu purchase={chosen} onClose={() => setChosen(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, padding: space.lg },
  top: { gap: space.sm, paddingBottom: space.sm },
});
