import { accountShelf } from '../services/storage';

const PREFIX = 'records/';
const VERSION = 1;
const MAX_ROWS = 500;
// Android allows AsyncStorage 6 MB, and 2 MB to one item. A browser allows about 5 MB.
const MAX_CHARACTERS = 1_500_000;
const MAX_ITEM_CHARACTERS = 600_000;

const mirrored = () => accountShelf.entries().filter(([name]) => name.startsWith(PREFIX));

function makeRoom(isInUse) {
  const items = mirrored();
  let excess = items.reduce((total, [, text]) => total + text.length, 0) - MAX_CHARACTERS;
  for (const [name, text] of items) {
    if (excess <= 0) return;
    if (isInUse(name.slice(PREFIX.length))) continue;
    accountShelf.removeItem(name);
    excess -= text.length;
  }
}

export function readMirror(key) {
  const saved = JSON.parse(accountShelf.getItem(PREFIX + key));
  return saved?.version === VERSION ? saved.state : {};
}

export function writeMirror(key, { data, hasMore }, isInUse) {
  const state =
    data?.length > MAX_ROWS ? { data: data.slice(0, MAX_ROWS), hasMore: true } : { data, hasMore };
  const text = JSON.stringify({ version: VERSION, state });
  if (text.length > MAX_ITEM_CHARACTERS) return dropMirror(key);
  // The server has all of this, so a full disk costs only the offline copy.
  accountShelf.setItem(PREFIX + key, text).catch(() => dropMirror(key));
  makeRoom(isInUse);
}

export const dropMirror = (key) => accountShelf.removeItem(PREFIX + key);

export const eraseMirror = () => Promise.all(mirrored().map(([name]) => accountShelf.removeItem(name)));
