/**
 * The server's side of the file store.
 * - `describe(key)` resolves to `{ sizeBytes }`, or to null where no whole file is stored under that key.
 * - `remove(key)` deletes the file, and resolves also where there was none.
 */
export const MEDIA_METHODS = ['describe', 'remove'];
