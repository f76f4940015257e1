import { Refusal } from '@doorsill/domain/refusal.js';
import { File, Paths } from 'expo-file-system';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

// Full quality, because the photo is compressed once, after it has been resized.
const OPTIONS = { mediaTypes: ['images'], quality: 1, exif: false };

const NAMES = { camera: 'your camera', library: 'your photos' };

const accessDenied = (source) =>
  new Refusal(
    'access_denied',
    `Doorsill can’t use ${NAMES[source]}. Allow it in Settings, or carry on without a photo.`,
  );

async function takePhoto() {
  if (!(await requestCameraPermissionsAsync()).granted) throw accessDenied('camera');
  return launchCameraAsync(OPTIONS);
}

// The system's picker hands over only what is chosen, so the app asks for no access to the whole library.
const choosePhotos = (limit) =>
  launchImageLibraryAsync({ ...OPTIONS, allowsMultipleSelection: limit > 1, selectionLimit: limit });

/** `source` is `camera` or `library`. Resolves to `[{ uri, size }]`, which is empty if the user backs out. */
export async function pickPhotos(source, limit) {
  try {
    const { assets } = await (source === 'camera' ? takePhoto() : choosePhotos(limit));
    return (assets ?? []).map(({ uri, fileSize }) => ({ uri, size: fileSize ?? new File(uri).size }));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    if (/PERMISSION/.test(error.code)) throw accessDenied(source);
    throw new Refusal(
      'unavailable',
      `We couldn’t open ${NAMES[source]}. Try again, or carry on without a photo.`,
    );
  }
}

/** Removes a working copy. The picker's still says where the photo was taken. */
export function dropCopy(uri) {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const copy = new File(uri);
  if (copy.exists) copy.delete();
}
