const KEPT = 8;

const uris = [];

/** An address for a browser's passing file. It lives in memory, so only the latest few are kept. */
export function scratchUri(blob) {
  uris.unshift(URL.createObjectURL(blob));
  uris.splice(KEPT).forEach(URL.revokeObjectURL);
  return uris[0];
}

export const revokeScratchUris = () => uris.splice(0).forEach(URL.revokeObjectURL);
