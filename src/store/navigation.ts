import { router, type Href } from 'expo-router';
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

/** Closes what is open first, or a tab's route would stack a second set of tabs on it. */
export function jumpTo(route: Href) {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(route);
}

export const askAbout = ({ id }: Pick<NoteSummary, 'id'>) =>
  jumpTo({ pathname: '/ask', params: { about: id } });

export const askAboutName = (name: string) =>
  jumpTo({ pathname: '/ask', params: { text: `What do I know about ${name}?` } });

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
