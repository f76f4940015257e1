import { randomUUID } from 'node:crypto';
import { toFileKey } from '@doorsill/domain/documents/fileKeys.js';
import { expect, test } from 'vitest';

const newKey = () =>
  toFileKey({ leaseId: randomUUID(), uploaderId: 'rosa', fileId: randomUUID(), type: 'pdf' });

/** The server's side of the file store. `open()` gives `{ media, upload(key, bytes) }`. */
export function mediaContract(open) {
  test('it describes a stored file, and no other', async () => {
    const { media, upload } = await open();
    const key = newKey();
    await upload(key, Buffer.from('%PDF-1.7'));
    expect(await media.describe(key)).toEqual({ sizeBytes: 8 });
    expect(await media.describe(newKey())).toBeNull();
  });

  test('it removes one file, and takes a repeat calmly', async () => {
    const { media, upload } = await open();
    const [removed, kept] = [newKey(), newKey()];
    for (const key of [removed, kept]) await upload(key, Buffer.from('%PDF-1.7'));
    await media.remove(removed);
    await media.remove(removed);
    expect(await media.describe(removed)).toBeNull();
    expect(await media.describe(kept)).not.toBeNull();
  });
}
