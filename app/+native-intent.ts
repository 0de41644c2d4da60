import { routeForLink } from '@/services/handsFree/links';

/**
 * Every link from outside comes through here. One that is not on the list leaves the app where it
 * is, which also suits the share extension's link: its own adapter reads that.
 */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }) {
  return routeForLink(path) ?? (initial ? '/' : null);
}
