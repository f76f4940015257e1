import { LIMITS } from '../limits.js';

export const MIME_TYPES = { pdf: 'application/pdf', jpg: 'image/jpeg', csv: 'text/csv' };

/** PDF readers accept a header anywhere in this many first bytes, and some scanners rely on that. */
export const HEAD_BYTES = 1024;

const UPLOADS = {
  pdf: { noun: 'a PDF', signature: /%PDF-\d/, maxBytes: LIMITS.pdfBytes },
  jpg: { noun: 'a JPEG photo', signature: /^\xFF\xD8\xFF/, maxBytes: LIMITS.photoBytes },
};

/** "340 KB", "1.2 MB". It rounds up, so a file just past a limit never reads as within it. */
export function formatSize(bytes) {
  const kilobytes = Math.ceil(bytes / 1024);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${Math.ceil((kilobytes * 10) / 1024) / 10} MB`;
}

/** Why a file can't be uploaded as `type`, or null. Its first bytes, `head`, count and its extension does not. */
export function uploadProblem({ name, type, sizeBytes, head }) {
  const { noun, signature, maxBytes } = UPLOADS[type];
  const subject = name ? `“${name}”` : 'That file';
  if (sizeBytes === 0) return `${subject} is empty. Choose another file.`;
  if (!signature.test(String.fromCharCode(...head))) return `${subject} isn’t ${noun}. Choose another file.`;
  if (sizeBytes > maxBytes)
    return `${subject} is ${formatSize(sizeBytes)}. Choose ${noun} of at most ${formatSize(maxBytes)}.`;
  return null;
}
