import { MIME_TYPES } from '@doorsill/domain/documents/files.js';
import { safeFileName } from '../utils/fileName';
import { scratchUri } from './scratchUris';

export const textFile = ({ name, type, text }) => ({
  uri: scratchUri(new Blob([text], { type: MIME_TYPES[type] })),
  name,
  type,
});

export async function downloadFile(file) {
  const link = Object.assign(document.createElement('a'), { href: file.uri, download: safeFileName(file) });
  link.click();
  return link.download;
}

/** Where there is no share sheet, or it won't open, this downloads the file and resolves to its name. */
export async function shareFile(file) {
  const blob = await (await fetch(file.uri)).blob();
  const files = [new File([blob], safeFileName(file), { type: MIME_TYPES[file.type] })];
  if (!navigator.canShare?.({ files })) return downloadFile(file);
  return navigator
    .share({ files })
    .catch((error) => (error.name === 'AbortError' ? null : downloadFile(file)));
}
