import { setStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { openURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import type { SystemUi } from '@/types/system';
import { files } from './files';

export const systemUi: SystemUi = {
  // A phone with no motor is no reason to fail a tap.
  tapFeedback: () => void impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined),
  copyText: async (text) => void (await setStringAsync(text)),
  openUrl: async (url) => void (await openURL(url)),
  shareFile: (path, mimeType) => shareAsync(files.uriOf(path), { mimeType }),
  async pickFiles(mimeTypes) {
    const { assets } = await getDocumentAsync({
      type: mimeTypes,
      multiple: true,
      // The app makes its own copy, after checking that there is room.
      copyToCacheDirectory: false,
    });
    return (assets ?? []).map(({ uri, name, mimeType = null, size = null }) => ({
      uri,
      name,
      mimeType,
      size,
    }));
  },
};
