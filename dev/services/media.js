import { existsSync, mkdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { readFileKey } from '@doorsill/domain/documents/fileKeys.js';

/** Keeps uploads in a folder. Bytes travel as base64, because the launcher's services speak JSON. */
export function createLocalMedia({ folder }) {
  function pathOf(key) {
    if (!readFileKey(key)) throw new Error(`${key} is not a file key.`);
    return join(folder, 'media', key);
  }
  const isStored = (key) => existsSync(pathOf(key));

  return {
    describe: async (key) => (isStored(key) ? { sizeBytes: statSync(pathOf(key)).size } : null),
    remove: async (key) => rmSync(pathOf(key), { force: true }),

    read: async (key) => (isStored(key) ? readFileSync(pathOf(key), 'base64') : null),
    /** A key keeps its first bytes, so a repeated upload is harmless and a signed lease can't be swapped. */
    async write(key, base64) {
      if (isStored(key)) return;
      mkdirSync(dirname(pathOf(key)), { recursive: true });
      writeFileSync(pathOf(key), base64, 'base64');
    },
  };
}
