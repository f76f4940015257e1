import { expect, test } from 'vitest';
import { shrunkSize } from './photoSize.js';
import { movesFrom, timelineOf } from './requests.js';

test.each([
  ['submitted', false, ['acknowledged', 'in_progress', 'resolved']],
  ['acknowledged', false, ['in_progress', 'resolved']],
  ['in_progress', true, ['resolved']],
  ['resolved', false, ['submitted']],
  ['resolved', true, []],
])('from %s (reopened: %s) a request can move to %j', (status, reopened, moves) => {
  expect(movesFrom({ status, reopened })).toEqual(moves);
});

test('a timeline has no gap while older notes are still to be loaded', () => {
  const at = (...sequences) => sequences.map((sequence) => ({ sequence }));
  const request = { history: at(1, 4) };

  expect(timelineOf(request, at(5, 3), true)).toEqual(at(5, 4, 3));
  expect(timelineOf(request, at(5, 3, 2), false)).toEqual(at(5, 4, 3, 2, 1));
});

test.each([
  [1800, 1200, { width: 1600, height: 1067 }],
  [1200, 1800, { width: 1067, height: 1600 }],
  [20000, 4, { width: 1600, height: 1 }],
  [1600, 1600, null],
  [640, 480, null],
])('a photo of %i by %i shrinks to %j', (width, height, size) => {
  expect(shrunkSize({ width, height })).toEqual(size);
});
