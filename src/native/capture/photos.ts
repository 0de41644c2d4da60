import { parseISO } from 'date-fns/parseISO';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerAsset,
} from 'expo-image-picker';
import {
  addListener,
  Album,
  Asset,
  AssetField,
  MediaSubtype,
  MediaType,
  Query,
  type AssetMetadata,
} from 'expo-media-library';
import { Platform } from 'react-native';
import type { PhotoLibrary, PickedPicture } from '@/types/capture';

const isIos = Platform.OS === 'ios';
/** The picker gives an id without the prefix that the library puts on it. */
const ID_PREFIX = isIos ? 'ph://' : 'content://media/external/images/media/';

const pictures = () => new Query().eq(AssetField.MEDIA_TYPE, MediaType.IMAGE);

async function findOnIos(since: number): Promise<AssetMetadata[]> {
  const recent = await pictures().gte(AssetField.CREATION_TIME, since).exeForMetadata();
  // One deleted this very moment must not hide the rest.
  const subtypes = await Promise.allSettled(
    recent.map(({ id }) => new Asset(id).getMediaSubtypes()),
  );
  return recent.filter((_, place) => {
    const found = subtypes[place];
    return found?.status === 'fulfilled' && found.value.includes(MediaSubtype.SCREENSHOT);
  });
}

/** Android marks none as a screenshot. Makers put the folder in Pictures or DCIM, so there may be two. */
async function findOnAndroid(since: number): Promise<AssetMetadata[]> {
  const inAlbums = (await Album.getAll()).map(async (album) =>
    /^screenshots?$/i.test(await album.getTitle().catch(() => ''))
      ? // Not every maker records when a screenshot was taken.
        pictures().album(album).gte(AssetField.MODIFICATION_TIME, since).exeForMetadata()
      : [],
  );
  return (await Promise.all(inAlbums)).flat();
}

function toPicked({ uri, assetId, fileName, fileSize, mimeType, exif }: ImagePickerAsset) {
  const name = fileName ?? uri.slice(uri.lastIndexOf('/') + 1);
  // Exif writes `2027:03:10 08:03:00`.
  const taken = String(exif?.DateTimeOriginal).replace(/^(\d{4}):(\d\d):/, '$1-$2-');
  return {
    uri,
    name,
    id: assetId ? ID_PREFIX + assetId : `${name}/${fileSize}`,
    takenAt: parseISO(taken).getTime() || null,
    mimeType: mimeType ?? null,
    size: fileSize ?? null,
  } satisfies PickedPicture;
}

export const photos: PhotoLibrary = {
  changed: {
    subscribe(listener) {
      const subscription = addListener(() => listener());
      return () => subscription.remove();
    },
  },

  async screenshotsSince(time) {
    const found = await (isIos ? findOnIos : findOnAndroid)(Math.floor(time));
    return found
      .map(({ id, creationTime, modificationTime }) => ({
        id,
        takenAt: creationTime ?? modificationTime ?? 0,
      }))
      .filter(({ takenAt }) => takenAt >= time);
  },

  async fileOf(id) {
    const asset = new Asset(id);
    return { uri: isIos ? await asset.getUri() : id, name: await asset.getFilename() };
  },

  async pick() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      exif: true,
      quality: 1,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    });
    return assets?.map(toPicked) ?? [];
  },
};
