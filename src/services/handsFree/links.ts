/** Any app or web page can send a link, so its size is bounded. */
const MAX_DRAFT_LENGTH = 20_000;

const SCREENS = /^(|notes|calendar|spending|settings|listen|(note|meeting)\/[\w-]{1,64})$/;
const DRAFTS = /^(note\/new|ask|voice\/(ask|remember))$/;
/** Android's assistant names a feature by its shortcut. */
const LISTEN_FEATURES = /^voice\/(listen|stop)$/;

/**
 * The route for a link from outside, or null if it is not on the list. No route here writes or
 * records until the user acts, and every parameter but a draft's text is dropped.
 */
export function routeForLink(link: string): string | null {
  const [, path, query] = /^(?:starkept:)?\/+([^?#]*?)\/?(?:\?([^#]*))?(?:#.*)?$/i.exec(link) ?? [];
  if (path === undefined) return null;
  if (LISTEN_FEATURES.test(path)) return '/listen';
  if (!DRAFTS.test(path)) return SCREENS.test(path) ? `/${path}` : null;
  const text = new URLSearchParams(query).get('text');
  if (!text) return `/${path}`;
  if (text.length > MAX_DRAFT_LENGTH) return null;
  // The router decodes a parameter twice, which would turn a web address's `%20` into a space.
  return `/${path}?text=${encodeURIComponent(text.replaceAll('%', '%25'))}`;
}
