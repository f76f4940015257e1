import { toFileKey } from '@doorsill/domain/documents/fileKeys.js';
import { MIME_TYPES } from '@doorsill/domain/documents/files.js';
import { MINUTE } from '@doorsill/domain/durations.js';
import { Refusal } from '@doorsill/domain/refusal.js';
import { saveFile } from '../../../frontend/src/services/savedFiles';
import { noReply } from '../../../frontend/src/utils/errors';

// `fetch` does not report an upload's progress.
const upload = (url, { body, headers, onProgress }) =>
  new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('PUT', url);
    request.responseType = 'json';
    request.timeout = 2 * MINUTE;
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => total > 0 && onProgress?.(loaded / total);
    request.onloadend = () => {
      if (request.status === 204) return resolve();
      const { reason, message } = request.response ?? {};
      reject(reason ? new Refusal(reason, message) : noReply());
    };
    request.send(body);
  });

/** Writes files to the device, and mirrors them through an emulator-only function for the other party. */
export function createMirroredStore({ idToken, mirrorUrl }) {
  const signed = async () => ({ authorization: `Bearer ${await idToken()}` });

  return {
    async put(file, { onProgress } = {}) {
      const key = toFileKey(file);
      const body = await (await fetch(file.uri)).blob();
      const headers = { ...(await signed()), 'content-type': MIME_TYPES[file.type] };
      await upload(`${mirrorUrl}/${key}`, { body, headers, onProgress });
      await saveFile(key, file.uri);
      return key;
    },
    url: async (key) => saveFile(key, `${mirrorUrl}/${key}`, { headers: await signed() }),
  };
}
