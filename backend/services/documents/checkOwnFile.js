import { readFileKey } from '@doorsill/domain/documents/fileKeys.js';
import { Refusal } from '@doorsill/domain/refusal.js';

/** Refuses unless the caller has uploaded a file of `type` for this lease under `key`. Returns `{ sizeBytes }`. */
export async function checkOwnFile({ uid, media }, key, { leaseId, type }) {
  const named = readFileKey(key);
  if (named?.uploaderId !== uid || named.leaseId !== leaseId || named.type !== type) {
    throw new Refusal('forbidden', 'You can attach only a file that you uploaded for this lease.');
  }
  const file = await media.describe(key);
  if (!file) throw new Refusal('file_missing', 'The file didn’t finish uploading. Try again.');
  return file;
}
