import { formatSize } from '@doorsill/domain/documents/files.js';
import { LIMITS } from '@doorsill/domain/limits.js';
import { Refusal } from '@doorsill/domain/refusal.js';
import { JPEG_QUALITY, shrunkSize } from '@doorsill/domain/repairs/photoSize.js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { keepMedia } from './mediaStore';
import { dropCopy } from './photoPicker';

/** Decoding turns a photo upright, and encoding writes only its pixels, so no location survives. */
async function redraw(uri) {
  const context = ImageManipulator.manipulate(uri);
  const images = [];
  try {
    images.push(await context.renderAsync());
    // The size comes from the upright image. Both edges are given, because Android would round one down.
    const size = shrunkSize(images[0]);
    if (size) images.push(await context.resize(size).renderAsync());
    return (await images.at(-1).saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } catch {
    throw new Refusal('invalid', 'We can’t read that file as a photo. Choose a JPEG or a PNG.');
  } finally {
    [context, ...images].forEach((held) => held.release());
  }
}

/** Makes a picked photo fit to share and saves it for `owner`, `{ leaseId, uploaderId }`. Resolves to its key. */
export async function keepPhoto({ uri, size }, owner) {
  const copies = [uri];
  try {
    if (size > LIMITS.photoBytes)
      throw new Refusal(
        'too_large',
        `That photo is over ${formatSize(LIMITS.photoBytes)}. Choose a smaller one.`,
      );
    copies.push(await redraw(uri));
    return await keepMedia({ ...owner, uri: copies.at(-1), type: 'jpg' });
  } finally {
    copies.forEach(dropCopy);
  }
}
