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

/** Reloads what is on screen when the index changes or the app comes to the front. */
export function keepQueriesLive({ index, notes, device, activity }: Services) {
  const predicate = (query: Query) => query.meta?.readsIndex !== false;
  const invalidate = () => queryClient.invalidateQueries({ predicate }, { cancelRefetch: false });
  let restMs = REST_MS.shortest;
  let endRest = () => {};
  const reload = coalesce(async () => {
    // A load already under way may have read the index before the change.
    if (queryClient.isFetching()) await invalidate();
    await invalidate();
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
  });
  function hurry() {
    restMs = REST_MS.shortest;
    endRest();
  }
  function onChange() {
    void queryClient.invalidateQueries({ predicate, refetchType: 'none' });
    void reload();
  }
  const stops = [
    index.committed.subscribe(onChange),
    notes.changed.subscribe(hurry),
    onComingToFront(device.lifecycle, () => queryClient.invalidateQueries()),
  ];
  return () => stops.forEach((stop) => stop());
}

/**
 * Loads from the services, and again after each change while the screen is the one in view.
 * What does not read the index reloads only when the app comes to the front.
 */
export function useLive<Data>(
  queryKey: QueryKey,
  load: (services: Services) => Promise<Data>,
  { enabled = true, keepPrevious = false, readsIndex = true } = {},
) {
  const services = useServices();
  return useQuery({
    queryKey,
    queryFn: () => load(services),
    enabled,
    meta: { readsIndex },
    subscribed: useIsFocused(),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}
