import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { accountShelf, deviceShelf } from '../services/storage';

function storesOn(shelf) {
  const stores = [];

  function define(name, initial, { version = 1, migrate } = {}) {
    const storage = createJSONStorage(() => shelf);
    // Merging onto the initial state, not the current one, keeps one account's state out of the next one's.
    const merge = (saved) => ({ ...initial, ...saved });
    stores.push(create(persist(() => initial, { name, version, migrate, storage, merge })));
    return stores.at(-1);
  }

  return [define, () => stores.forEach((store) => store.persist.rehydrate())];
}

/**
 * `accountStore(name, initial)` makes a zustand store that is saved for the signed-in user and erased at
 * sign-out. Its `setState` resolves once the change is on disk. A change of shape needs `{ version, migrate }`.
 */
export const [accountStore, reloadAccountStores] = storesOn(accountShelf);

/** The same for what belongs to the device and outlasts a sign-out. */
export const [deviceStore, reloadDeviceStores] = storesOn(deviceShelf);
