import { goWhenSignedIn } from '../destination';
import { accountStore } from '../savedStore';

const KEPT = 100;

/** The notices last opened on this device. They are read here even while the server's marker lacks them. */
export const openedStore = accountStore('openedNotices', { opened: [] });

export const noteOpened = ({ id, createdAt }) =>
  openedStore.setState(({ opened }) => ({
    opened: [...opened.filter((other) => other.id !== id), { id, createdAt }].slice(-KEPT),
  }));

/** Takes a notice, or a push's data. It opens the notice's screen, in its role and with its lease in view. */
export function openNotice(notice) {
  const { link, role, leaseId } = notice;
  noteOpened(notice);
  goWhenSignedIn({ ...link, role, leaseId });
}
