import { expect, test, vi } from 'vitest';

const phone = vi.hoisted(() => ({
  os: 'ios',
  stored: null,
  launchUrl: null,
  listeners: {},
  assets: [],
}));
const listen = vi.hoisted(() => (event, listener) => void (phone.listeners[event] = listener));

vi.mock('react-native', () => ({
  Platform: {
    get OS() {
      return phone.os;
    },
  },
}));
vi.mock('../../modules/capture', () => ({}));
vi.mock('expo-linking', () => ({ addEventListener: listen, getLinkingURL: () => phone.launchUrl }));
vi.mock('expo-share-intent', () => ({
  getShareExtensionKey: () => 'starkeptShareKey',
  parseShareIntent: JSON.parse,
  ShareIntentModule: {
    addListener: listen,
    clearShareIntent: () => (phone.stored = null),
    async getShareIntent(url) {
      if (!url.includes('#')) throw new Error('The Swift side unwraps the fragment');
      const value = await phone.stored;
      if (value) phone.listeners.onChange({ value });
    },
  },
}));
vi.mock('expo-image-picker', () => ({
  UIImagePickerPreferredAssetRepresentationMode: {},
  launchImageLibraryAsync: async () => ({ assets: phone.assets }),
}));
vi.mock('expo-media-library', () => ({
  AssetField: { CREATION_TIME: 'creationTime', MODIFICATION_TIME: 'modificationTime' },
  MediaSubtype: { SCREENSHOT: 'screenshot' },
  MediaType: {},
  Album: {
    getAll: async () =>
      phone.assets.map(({ folder }) => ({ folder, getTitle: async () => folder.split('/')[1] })),
  },
  Asset: function (id) {
    return {
      getMediaSubtypes: async () => [...phone.assets.find((asset) => asset.id === id).subtypes],
    };
  },
  Query: class {
    found = phone.assets;
    where = (fits) => Object.assign(this, { found: this.found.filter(fits) });
    eq = () => this;
    gte = (field, least) => this.where((asset) => asset[field] >= least);
    album = ({ folder }) => this.where((asset) => asset.folder === folder);
    exeForMetadata = async () => this.found;
  },
}));

async function photosOn(os, assets) {
  Object.assign(phone, { os, assets });
  vi.resetModules();
  return (await import('../../src/native/capture/photos')).photos;
}

test('iOS hands over the launching share once, and ignores a made-up link', async () => {
  const { onIosShare } = await import('../../src/native/capture/shares');
  phone.launchUrl = 'starkept://dataUrl=starkeptShareKey?nonce=0F3A-11#weburl';
  phone.stored = JSON.stringify({ text: 'https://a.example', meta: { title: 'A page' } });
  const receive = vi.fn();
  onIosShare(receive);
  phone.listeners.url({ url: phone.launchUrl });
  phone.listeners.url({ url: 'starkept://dataUrl=starkeptShareKey' });
  await vi.waitFor(() => expect(phone.stored).toBeNull());
  expect(receive.mock.calls).toMatchObject([
    [{ text: 'https://a.example', title: 'A page', files: [] }],
  ]);
});

test('iOS tells screenshots by their subtype, past one that has just been deleted', async () => {
  const photos = await photosOn('ios', [
    { id: 'ph://photo', creationTime: 5000, subtypes: ['hdr'] },
    { id: 'ph://deleted', creationTime: 5000 },
    { id: 'ph://shot', creationTime: 5000, subtypes: ['screenshot'] },
  ]);
  expect(await photos.screenshotsSince(5000)).toEqual([{ id: 'ph://shot', takenAt: 5000 }]);
});

test('Android looks in every Screenshots folder, and passes over an old one that was edited', async () => {
  const photos = await photosOn('android', [
    { id: 'photo', folder: 'DCIM/Camera', creationTime: 6000, modificationTime: 6000 },
    { id: 'edited', folder: 'Pictures/Screenshots', creationTime: 1000, modificationTime: 6000 },
    { id: 'undated', folder: 'DCIM/Screenshots', creationTime: null, modificationTime: 7000 },
  ]);
  expect(await photos.screenshotsSince(5000)).toEqual([{ id: 'undated', takenAt: 7000 }]);
});

test('a picked picture has the library’s id and the time in its Exif', async () => {
  const exif = { DateTimeOriginal: '2026:03:10 08:03:00' };
  const photos = await photosOn('ios', [
    { uri: 'file:///a.png', assetId: 'A/L0/001', exif },
    { uri: 'file:///b.png' },
  ]);
  expect(await photos.pick()).toMatchObject([
    { id: 'ph://A/L0/001', takenAt: new Date(2026, 2, 10, 8, 3).getTime() },
    { name: 'b.png', takenAt: null },
  ]);
});
