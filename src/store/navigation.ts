import { router } from 'expo-router';
import { useStore } from 'zustand';
import type { NoteSummary, TextRange } from '@/types/note';
import { useServices } from './context';

/** Opens a note at a place in its body, or a meeting at a moment. */
export function openNote(
  { id, kind }: Pick<NoteSummary, 'id' | 'kind'>,
  { range, startMs }: { range?: TextRange; startMs?: number | null } = {},
) {
  const moment = typeof startMs === 'number' ? { at: startMs } : {};
  router.push(
    kind === 'meeting'
      ? { pathname: '/meeting/[id]', params: { id, ...moment } }
      : { pathname: '/note/[id]', params: { id, ...range } },
  );
}

export const openNewNote = () => router.push('/note/new');

export function askAbout({ id }: Pick<NoteSummary, 'id'>) {
  if (router.canDismiss()) router.dismissAll();
  router.navigate({ pathname: '/ask', params: { about: id } });
}

/** A screen opened by a link may have nothing behind it. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

export function useIsSubscribed(): boolean {
  const { subscription } = useServices();
  return useStore(subscription.entitlement, subscription.isActive);
}

/** Wraps an action so that without a subscription it opens the Paywall instead. */
export function useSubscribersOnly() {
  const isSubscribed = useIsSubscribed();
  return <Args extends unknown[]>(action: (...args: Args) => unknown) =>
    (...args: Args) =>
      void (isSubscribed ? action(...args) : router.push('/paywall'));
}
