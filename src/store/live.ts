import {
  keepPreviousData,
  QueryClient,
  useQuery,
  type Query,
  type QueryKey,
} from '@tanstack/react-query';
import { delay } from 'es-toolkit/promise';
import { useIsFocused } from 'expo-router';
import type { Services } from '@/services/createServices';
import { onComingToFront } from '@/services/lifecycle';
import { coalesce } from '@/services/serial';
import { useServices } from './context';

/** The rest between reloads grows while only indexing changes things, so that it is not slowed. */
const REST_MS = { shortest: 300, longest: 5000 };

export const queryClient = new QueryClient({
  defaultOptions: {
    // Everything is on the phone, and is stale only once the index has changed.
    queries: { networkMode: 'always', staleTime: Infinity, gcTime: 10_000, retry: false },
    mutations: { networkMode: 'always' },
  },
});

/**
 * What makes a query stale, besides the app coming to the front: a note being saved or removed, or
 * any write to the index, which includes the names and vectors found afterwards.
 */
type Follows = 'notes' | 'index' | 'nothing';

/** Gives a function that marks these queries stale, and reloads those on screen between rests. */
function createReloader(follows: Follows, rest: () => Promise<void>) {
  const predicate = (query: Query) => (query.meta?.follows ?? 'notes') === follows;
  const invalidate = () => queryClient.invalidateQueries({ predicate }, { cancelRefetch: false });
  const reload = coalesce(async () => {
    // A load already under way may have read the index before the change.
    if (queryClient.isFetching({ predicate })) await invalidate();
    await invalidate();
    await rest();
  });
  return () => {
    void queryClient.invalidateQueries({ predicate, refetchType: 'none' });
    void reload();
  };
}

/** Reloads what is on screen when what it follows changes or the app comes to the front. */
export function keepQueriesLive({ index, notes, device, activity }: Services) {
  let restMs = REST_MS.shortest;
  let endRest = () => {};
  async function restLonger() {
    await delay(REST_MS.shortest);
    await new Promise<void>((resolve) => {
      endRest = resolve;
      // Like indexing itself, its reloads give way to taps.
      const isIndexing = restMs === REST_MS.longest;
      void delay(restMs - REST_MS.shortest)
        .then(() => (isIndexing ? activity.nextLull() : null))
        .then(() => resolve());
      restMs = Math.min(restMs * 1.5, REST_MS.longest);
    });
  }
  function hurry() {
    restMs = REST_MS.shortest;
    endRest();
  }
  const reloadNotes = createReloader('notes', () => delay(REST_MS.shortest));
  const stops = [
    index.committed.subscribe(createReloader('index', restLonger)),
    index.emptied.subscribe(reloadNotes),
    notes.changed.subscribe(reloadNotes),
    notes.changed.subscribe(hurry),
    onComingToFront(device.lifecycle, () => queryClient.invalidateQueries()),
  ];
  return () => stops.forEach((stop) => stop());
}

/** Loads from the services, and again after each change while the screen is the one in view. */
export function useLive<Data>(
  queryKey: QueryKey,
  load: (services: Services) => Promise<Data>,
  { keepPrevious, follows }: { keepPrevious?: boolean; follows?: Follows } = {},
) {
  const services = useServices();
  return useQuery({
    queryKey,
    queryFn: () => load(services),
    meta: { follows },
    subscribed: useIsFocused(),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}
