import AsyncStorage from '@react-native-async-storage/async-storage';

const ACCOUNTS = 'doorsill/accounts/';

const keysUnder = async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

/** A part of AsyncStorage, read whole when it opens, so that nothing can write before it has read. */
function createShelf() {
  let prefix = null;
  let items = new Map();

  return {
    async open(nextPrefix) {
      const pairs = await AsyncStorage.multiGet(await keysUnder(nextPrefix));
      items = new Map(pairs.map(([key, text]) => [key.slice(nextPrefix.length), text]));
      prefix = nextPrefix;
    },
    close() {
      prefix = null;
      items = new Map();
    },
    entries: () => [...items],
    getItem: (name) => items.get(name) ?? null,
    async setItem(name, text) {
      if (!prefix) return;
      items.set(name, text);
      await AsyncStorage.setItem(prefix + name, text);
    },
    async removeItem(name) {
      if (items.delete(name)) await AsyncStorage.removeItem(prefix + name);
    },
  };
}

export const deviceShelf = createShelf();
export const accountShelf = createShelf();

export const openDeviceShelf = () => deviceShelf.open('doorsill/device/');
export const openAccountShelf = (uid) => accountShelf.open(`${ACCOUNTS}${uid}/`);

export async function eraseAccountShelves() {
  accountShelf.close();
  const keys = await keysUnder(ACCOUNTS);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
