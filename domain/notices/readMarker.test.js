import { expect, test } from 'vitest';
import { DAY, MINUTE } from '../durations.js';
import { isUnread, NOTHING_READ, recentLimit, withAllRead, withRead } from './readMarker.js';

const noticesEvery = (gap, count) =>
  Array.from({ length: count }, (_, index) => ({ id: `n${index}`, createdAt: DAY + index * gap }));

const recentOf = (notices, marker) =>
  notices
    .filter(({ createdAt }) => createdAt > marker.readUpTo)
    .reverse()
    .slice(0, recentLimit(marker));

const unreadIds = (notices, marker) =>
  notices.filter((notice) => isUnread(notice, marker)).map(({ id }) => id);

/** Each notice arrives in turn, and is opened unless it is one of `skipped`. */
function readAsTheyCome(notices, skipped = []) {
  return notices.reduce((marker, { id }, index) => {
    expect(marker.readIds.length).toBeLessThanOrEqual(200);
    return skipped.includes(id)
      ? marker
      : withRead(marker, recentOf(notices.slice(0, index + 1), marker), [id]);
  }, NOTHING_READ);
}

test('someone who opens every notice keeps a short marker', () => {
  const notices = noticesEvery(DAY, 500);
  const marker = readAsTheyCome(notices);
  expect(unreadIds(notices, marker)).toEqual([]);
  expect(marker.readIds.length).toBeLessThanOrEqual(10);
});

test('a notice that was passed over stays unread, until 200 later ones have been opened', () => {
  const notices = noticesEvery(DAY, 300);
  const some = notices.slice(0, 150);
  expect(unreadIds(some, readAsTheyCome(some, ['n20']))).toEqual(['n20']);
  expect(unreadIds(notices, readAsTheyCome(notices, ['n20', 'n290']))).toEqual(['n290']);
});

test('opening the newest of a long unread list leaves the rest unread', () => {
  const notices = noticesEvery(DAY, 100);
  const open = (marker, { id }) => withRead(marker, recentOf(notices, marker), [id]);
  expect(unreadIds(notices, notices.slice(70).reduceRight(open, NOTHING_READ))).toHaveLength(70);
});

test.each([
  [DAY, 3],
  [DAY, 2400],
  [1, 500],
  [0, 500],
])('marking all read covers notices %i ms apart, %i of them', (gap, count) => {
  const notices = noticesEvery(gap, count);
  expect(unreadIds(notices, withAllRead(NOTHING_READ, recentOf(notices, NOTHING_READ)))).toEqual([]);
});

test('a notice from a slow sweep is unread although a newer one was marked read', () => {
  const notices = noticesEvery(DAY, 3);
  const marker = withAllRead(NOTHING_READ, recentOf(notices, NOTHING_READ));
  expect(isUnread({ id: 'slow', createdAt: notices.at(-1).createdAt - 20 * MINUTE }, marker)).toBe(true);
});
