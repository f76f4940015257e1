import { goWhenSignedIn } from '../destination';
import { accountStore } from '../savedStore';

/** Notices that were opened on this device and are not on the server's marker yet, as when it is offline. */
export const openedStore = accountStore('openedNotices', { ids: [] });

export const noteOpened = (id) => openedStore.setState(({ ids }) => ({ ids: [...new Set([...ids, id])] }));

export const forgetOpened = (saved) =>
  openedStore.setState(({ ids }) => ({ ids: ids.filter((id) => !saved.includes(id)) }));

/** Takes a notice, or a push's data. It opens the notice's screen, in its role and with its lease in view. */
export function openNotice({ id, link, role, leaseId }) {
  noteOpened(id);
  goWhenSignedIn({ ...link, role, leaseId });
}
