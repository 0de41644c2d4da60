import * as Linking from 'expo-linking';
import { getShareExtensionKey, parseShareIntent, ShareIntentModule } from 'expo-share-intent';
import type { CaptureDevice } from '@/types/capture';
import { nativeCapture } from '../../../modules/capture';

/** Any app can send a link, and expo-share-intent crashes on one without this ending. */
const SHARE_LINK = /^\w+:\/\/dataUrl=\w+ShareKey\?nonce=[\w-]+#(media|file|text|weburl)$/;

/** The extension stores its one payload, then opens the app with a link that says of what kind. */
export const onIosShare: CaptureDevice['onShare'] = (receive) => {
  const payloads = ShareIntentModule?.addListener('onChange', ({ value }) => {
    const { text, meta, files } = parseShareIntent(value, {});
    receive({
      text: text ?? '',
      title: meta?.['og:title'] ?? meta?.title ?? '',
      description: meta?.['og:description'] ?? meta?.description ?? '',
      sourceApp: null,
      files: (files ?? []).map(({ path, fileName, mimeType, size }) => ({
        uri: path,
        name: fileName,
        mimeType,
        size,
      })),
    });
    void ShareIntentModule?.clearShareIntent(getShareExtensionKey());
  });

  let followed: string | null = null;
  function follow(url: string | null) {
    // The link that launched the app may arrive as an event too.
    if (!url || url === followed || !SHARE_LINK.test(url)) return;
    followed = url;
    ShareIntentModule?.getShareIntent(url);
  }
  const links = Linking.addEventListener('url', ({ url }) => follow(url));
  follow(Linking.getLinkingURL());
  return () => [payloads, links].forEach((listener) => listener?.remove());
};

export const onAndroidShare: CaptureDevice['onShare'] = (receive) => {
  const take = async () => (await nativeCapture.takeShares()).forEach((share) => receive(share));
  const arrivals = nativeCapture.addListener('onShare', take);
  void take();
  return () => arrivals.remove();
};
