import { clear, createStore, del, get, keys, set } from 'idb-keyval';
import { downloadFailure } from '../utils/fileErrors';
import { revokeScratchUris } from './scratchUris';

const FIRST_BYTE_MS = 25_000;

const files = createStore('doorsill', 'files');
const addresses = new Map();
let untilErased = new AbortController();

export async function savedFileUri(key) {
  const blob = await get(key, files);
  if (!blob) return null;
  if (!addresses.has(key)) addresses.set(key, URL.createObjectURL(blob));
  return addresses.get(key);
}

/** A large file may take its time to arrive, but a server that never begins to answer is given up on. */
async function download(uri, { headers, signal }) {
  const silence = new AbortController();
  const timer = setTimeout(() => silence.abort(), FIRST_BYTE_MS);
  const response = await fetch(uri, { headers, signal: AbortSignal.any([signal, silence.signal]) }).catch(
    () => null,
  );
  clearTimeout(timer);
  const blob = response?.ok && (await response.blob().catch(() => null));
  if (!blob) throw downloadFailure(response?.status);
  return blob;
}

export async function saveFile(key, uri, { headers } = {}) {
  const { signal } = untilErased;
  if (!(await get(key, files))) await set(key, await download(uri, { headers, signal }), files);
  return savedFileUri(key);
}

function dropAddress(key) {
  URL.revokeObjectURL(addresses.get(key));
  addresses.delete(key);
}

export function removeSavedFile(key) {
  dropAddress(key);
  return del(key, files);
}

export async function removeSavedFolder(folder) {
  const inside = (await keys(files)).filter((key) => key.startsWith(`${folder}/`));
  await Promise.all(inside.map(removeSavedFile));
}

export function eraseSavedFiles() {
  untilErased.abort();
  untilErased = new AbortController();
  [...addresses.keys()].forEach(dropAddress);
  revokeScratchUris();
  return clear(files);
}
