import { accountShelf } from '../services/storage';

const PREFIX = 'records/';
const VERSION = 1;
const MAX_ROWS = 500;
// Android allows AsyncStorage 6 MB, and 2 MB to one item. A browser allows about 5 MB.
const MAX_CHARACTERS = 1_500_000;
const MAX_ITEM_CHARACTERS = 600_000;

// Each item begins with its place in the order of writing, which can so be read without parsing the rest.
const turnOf = ([, text]) => Number(/\d+/.exec(text));

/** Least recently written first. */
const mirrored = () =>
  accountShelf
    .entries()
    .filter(([name]) => name.startsWith(PREFIX))
    .sort((a, b) => turnOf(a) - turnOf(b));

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

function stateIn(text) {
  const saved = JSON.parse(text);
  return saved?.version === VERSION ? saved.state : null;
}

/** The latest saved copy of a record, which may be a row of a list. So a list's rows open at once, and offline. */
function latestCopy(path) {
  const [, collection, id] = path.match(/^(.*)\/([^/]*)$/);
  for (const [name, text] of mirrored().reverse()) {
    const source = JSON.parse(name.slice(PREFIX.length));
    if (source.doc === path) return stateIn(text);
    if (source.collection !== collection || source.totals) continue;
    const data = stateIn(text)?.data.find((row) => row.id === id);
    if (data) return { data };
  }
  return null;
}

export function readMirror(key) {
  const { doc } = JSON.parse(key);
  return (doc ? latestCopy(doc) : stateIn(accountShelf.getItem(PREFIX + key))) ?? {};
}

export function writeMirror(key, { data, hasMore }, isInUse) {
  const state =
    data?.length > MAX_ROWS ? { data: data.slice(0, MAX_ROWS), hasMore: true } : { data, hasMore };
  const latest = mirrored().pop();
  const text = JSON.stringify({ turn: latest ? turnOf(latest) + 1 : 1, version: VERSION, state });
  if (text.length > MAX_ITEM_CHARACTERS) return dropMirror(key);
  // The server has all of this, so a full disk costs only the offline copy.
  accountShelf.setItem(PREFIX + key, text).catch(() => dropMirror(key));
  makeRoom(isInUse);
}

export const dropMirror = (key) => accountShelf.removeItem(PREFIX + key);

/** The keys of the saved copies in whose source or data `id` occurs. */
export const mirrorKeysWith = (id) =>
  mirrored()
    .filter((item) => item.some((text) => text.includes(id)))
    .map(([name]) => name.slice(PREFIX.length));

export const eraseMirror = () => Promise.all(mirrored().map(([name]) => accountShelf.removeItem(name)));
