import { create } from 'zustand';
import { askPermission, onPermissionChange, readPermission } from '../../services/tray';
import { deviceStore } from '../savedStore';

/** `permission` is `{ granted, canAsk }`. It is null until known, and on a device that has no notifications. */
export const permissionStore = create(() => ({ permission: null }));

/** Android reports "denied" before it has ever asked, so the app remembers whether it has put the question. */
export const promptStore = deviceStore('pushPrompt', { answered: false });

const refreshPermission = async () => permissionStore.setState({ permission: await readPermission() });

export function watchPermission() {
  refreshPermission();
  return onPermissionChange(refreshPermission);
}

export const closePrompt = () => promptStore.setState({ answered: true });

export async function requestPermission() {
  await askPermission();
  await refreshPermission();
  closePrompt();
}
