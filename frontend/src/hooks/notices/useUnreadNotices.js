import { isUnread } from '@doorsill/domain/notices/readMarker.js';
import { useReadState } from './useReadState';

/** Exact up to ten, which is as far as a badge counts. */
export function useUnreadNotices() {
  const { data: marker, recent = [] } = useReadState();
  return recent.filter((notice) => isUnread(notice, marker)).length;
}
