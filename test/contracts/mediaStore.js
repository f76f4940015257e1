import { randomUUID } from 'node:crypto';
import { toFileKey } from '@doorsill/domain/documents/fileKeys.js';
import { LIMITS } from '@doorsill/domain/limits.js';
import { expect, test } from '@playwright/test';

const REFUSED = {
  refusal: expect.stringMatching(/^(not_found|forbidden|signed_out|second_factor|invalid)$/),
};

const put = (device, file, content, sizeBytes = content.length) =>
  device.evaluate(
    ([details, text, size]) => {
      let progress;
      const uri = URL.createObjectURL(new Blob([text, new Uint8Array(size - text.length)]));
      return window.mediaStore
        .put({ ...details, uri }, { onProgress: (fraction) => (progress = fraction) })
        .then(
          (key) => ({ key, progress }),
          (error) => ({ refusal: error.reason }),
        );
    },
    [file, content, sizeBytes],
  );

const read = (device, file) =>
  device.evaluate(
    (key) =>
      window.mediaStore.url(key).then(
        async (link) => (await fetch(link)).text(),
        (error) => ({ refusal: error.reason }),
      ),
    toFileKey(file),
  );

/**
 * The app's `MediaStore`, as the steps of a browser test. Each person is `{ uid, device }`: a page of their own,
 * whose `window.mediaStore` acts as them. `uploader` and `reader` share `leaseId`; `outsiders` have no right to it.
 */
export async function mediaStoreContract({ leaseId, uploader, reader, outsiders }) {
  const fileOf = ({ uid }) => ({ leaseId, uploaderId: uid, fileId: randomUUID(), type: 'pdf' });
  const file = fileOf(uploader);

  await test.step('put gives the key and reports progress', async () => {
    expect(await put(uploader.device, file, '%PDF-1 first')).toEqual({ key: toFileKey(file), progress: 1 });
  });

  await test.step('a repeat keeps the first bytes, on every member’s device', async () => {
    expect(await put(uploader.device, file, '%PDF-1 swapped')).toMatchObject({ key: toFileKey(file) });
    for (const { device } of [uploader, reader]) expect(await read(device, file)).toBe('%PDF-1 first');
  });

  await test.step('nobody else reads it with the key, or uploads to the lease', async () => {
    for (const outsider of outsiders) {
      expect(await read(outsider.device, file)).toEqual(REFUSED);
      expect(await put(outsider.device, fileOf(outsider), '%PDF-1')).toEqual(REFUSED);
    }
  });

  await test.step('a member cannot upload under another’s name', async () => {
    const forged = fileOf(uploader);
    expect(await put(reader.device, forged, '%PDF-1')).toEqual(REFUSED);
    expect(await read(uploader.device, forged)).toEqual(REFUSED);
  });

  await test.step('a file must be what its key says, and within the limit', async () => {
    expect(await put(uploader.device, fileOf(uploader), '<html>')).toEqual(REFUSED);
    expect(await put(uploader.device, fileOf(uploader), '')).toEqual(REFUSED);
    expect(await put(uploader.device, fileOf(uploader), '%PDF-1', LIMITS.pdfBytes + 1)).toEqual(REFUSED);
    expect(await put(uploader.device, fileOf(uploader), '%PDF-1', LIMITS.pdfBytes)).toHaveProperty('key');
  });
}
