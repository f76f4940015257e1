/*
 * The `MediaStore` interface, which `adapters.mediaStore` implements:
 * - `put({ uri, leaseId, uploaderId, fileId, type }, { onProgress(fraction) })` stores the file and resolves to its
 *   key, `toFileKey(file)`. A repeat is safe, and keeps the first bytes.
 * - `url(key)` resolves to a link that opens the file, for a member of the key's lease only.
 * Both say no with a `Refusal`. Any other error counts as a lost connection.
 */
import { readFileKey, toFileKey } from '@doorsill/domain/documents/fileKeys.js';
import { Refusal } from '@doorsill/domain/refusal.js';
import { noReply } from '../utils/errors';
import { newId } from '../utils/newId';
import { adapters } from './adapters';
import { removeSavedFile, savedFileUri, saveFile } from './savedFiles';

const downloads = new Map();
const listeners = new Set();

function asRefusal(error) {
  throw error instanceof Refusal ? error : noReply();
}

/** Saves a picked file on the device under the key that it will have, so that its upload can wait. */
export async function keepMedia({ uri, ...owner }) {
  const key = toFileKey({ ...owner, fileId: newId() });
  await saveFile(key, uri).catch(() => {
    throw new Refusal(
      'not_saved',
      'We couldn’t save that file on this device. Free some space and try again.',
    );
  });
  return key;
}

export async function uploadMedia(key, onProgress) {
  const uri = await savedFileUri(key);
  if (!uri) throw new Refusal('not_saved', 'That file is no longer on this device. Choose it again.');
  return adapters.mediaStore.put({ ...readFileKey(key), uri }, { onProgress }).catch(asRefusal);
}

async function saveAndTell(key, link) {
  const uri = await saveFile(key, link);
  listeners.forEach((listener) => listener(key));
  return uri;
}

const download = async (key) => saveAndTell(key, await adapters.mediaStore.url(key).catch(asRefusal));

/** Keeps a file that the app has made itself, in place of any earlier one under `key`. */
export const replaceSavedCopy = (key, uri) => removeSavedFile(key).then(() => saveAndTell(key, uri));

/** The address of the device's copy. It is fetched the first time, and then stays. */
export async function openMedia(key) {
  const saved = await savedFileUri(key);
  if (saved) return saved;
  if (!downloads.has(key))
    downloads.set(
      key,
      download(key).finally(() => downloads.delete(key)),
    );
  return downloads.get(key);
}

/** Hears the key of each file that has been fetched or made. Returns the way to stop. */
export function onMediaSaved(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const forgetMedia = removeSavedFile;
