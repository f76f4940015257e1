import { HEAD_BYTES } from '@doorsill/domain/documents/files.js';

export const takePicked = async ({ uri, file }) => ({
  uri,
  sizeBytes: file.size,
  head: new Uint8Array(await file.slice(0, HEAD_BYTES).arrayBuffer()),
});
