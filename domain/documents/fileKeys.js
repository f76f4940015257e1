const KEY = /^([A-Za-z0-9][\w-]{0,127})\/([\w-]{1,128})\/([A-Za-z0-9-]{1,64})\.(pdf|jpg)$/;

/** A key names its lease and its uploader, so that the right to read or attach it can be checked. */
export const toFileKey = ({ leaseId, uploaderId, fileId, type }) =>
  `${leaseId}/${uploaderId}/${fileId}.${type}`;

/** The parts of a key, or null where the text is not one. */
export function readFileKey(key) {
  const [, leaseId, uploaderId, fileId, type] = KEY.exec(key) ?? [];
  return type ? { leaseId, uploaderId, fileId, type } : null;
}
