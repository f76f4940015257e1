import { recentLimit } from '@doorsill/domain/notices/readMarker.js';
import { PAGE_SIZE } from '../../config/paging';

const noticesOf = (uid, ...filters) => ({
  collection: 'notices',
  where: [['userId', '==', uid], ...filters],
  orderBy: [['createdAt', 'desc']],
});

const after = ({ readUpTo }) => ['createdAt', '>', readUpTo];

export const inboxOf = (uid, topic) => ({
  ...(topic ? noticesOf(uid, ['topic', '==', topic]) : noticesOf(uid)),
  pageSize: PAGE_SIZE,
});

export const inboxAfter = (uid, marker) => ({ ...noticesOf(uid, after(marker)), pageSize: PAGE_SIZE });

export const recentNotices = (uid, marker) => ({
  ...noticesOf(uid, after(marker)),
  limit: recentLimit(marker),
});

export const inboxMarkerOf = (uid) => ({ doc: `inboxMarkers/${uid}` });

export const preferencesOf = (uid) => ({ doc: `preferences/${uid}` });

export const remindersSentFor = (leaseId) => ({ action: 'notices.remindersSent', input: { leaseId } });

export const noticeById = (noticeId) => ({ doc: `notices/${noticeId}` });
