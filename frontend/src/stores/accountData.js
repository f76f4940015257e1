import { eraseSavedFiles } from '../services/savedFiles';
import { eraseAccountShelves, openAccountShelf, openDeviceShelf } from '../services/storage';
import { eraseMirror } from './mirror';
import { stopAllRecords } from './records';
import { accountStore, deviceStore, reloadAccountStores, reloadDeviceStores } from './savedStore';

/** Whose data this device holds. It holds one account's at most. */
const ownerStore = deviceStore('owner', { uid: null });

/** The user's record, and which of their roles and leases is in view. */
export const profileStore = accountStore('profile', { profile: null, role: null, leaseId: null });

async function load(uid) {
  await openAccountShelf(uid);
  reloadAccountStores();
}

/** Reads what the last launch saved. */
export async function openDeviceData() {
  await openDeviceShelf();
  reloadDeviceStores();
  const { uid } = ownerStore.getState();
  if (uid) await load(uid);
}

export async function eraseAccountData() {
  stopAllRecords();
  await Promise.all([eraseAccountShelves(), eraseSavedFiles()]);
  reloadAccountStores();
  await ownerStore.setState({ uid: null });
}

export async function openAccountData(uid) {
  if (ownerStore.getState().uid === uid) return;
  await eraseAccountData();
  await ownerStore.setState({ uid });
  await load(uid);
}

/** For a login that ended elsewhere. What the server has goes; unsent work waits for the same user's return. */
export async function dropServerCopies() {
  stopAllRecords();
  await Promise.all([profileStore.setState({ profile: null }), eraseMirror()]);
}
