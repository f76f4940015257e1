import { expect, test } from 'vitest';
import { recentDay } from '../calendar/recent.js';
import { layOut, withUnsent } from './conversation.js';
import { excerptOf } from './summary.js';

const at = (localTime) => new Date(localTime).getTime();
const item = (id, state) => ({ id, state, input: {} });
const statesOf = (messages) => messages.map(({ id, outboxItem }) => `${id} ${outboxItem?.state ?? 'stored'}`);

test('a message shows once, and as sent only when the server has it', () => {
  const stored = [{ id: 'c' }, { id: 'b' }];
  const outbox = [item('a', 'sent'), item('b', 'sent'), item('c', 'sending'), item('d', 'waiting')];

  expect(statesOf(withUnsent(stored, outbox))).toEqual(['d waiting', 'c sending', 'b stored']);
  expect(statesOf(withUnsent(stored, [item('d', 'sent')]))).toEqual(['d sent', 'c stored', 'b stored']);
});

test('days, runs and the last message that was read are marked', () => {
  const messages = [
    { senderId: 'maya', sentAt: at('2027-02-04T09:00') },
    { senderId: 'maya', sentAt: at('2027-02-04T00:01') },
    { senderId: 'maya', sentAt: at('2027-02-03T23:59') },
    { senderId: 'rosa', sentAt: at('2027-02-03T08:00') },
  ];
  const rosa = { id: 'rosa', readAt: at('2027-02-04T08:00') };

  const laidOut = layOut(messages, [rosa, { id: 'maya', readAt: at('2027-02-05T08:00') }], 'maya');

  expect(laidOut.map(({ opensDay, opensRun, readBy }) => [opensDay, opensRun, readBy])).toEqual([
    [false, false, null],
    [true, true, [rosa]],
    [false, true, null],
    [true, true, null],
  ]);
});

test('a day is named as people would', () => {
  const days = ['2027-01-03T23:59', '2027-01-02T00:00', '2027-01-01T12:00', '2026-12-31T12:00'];
  expect(days.map((day) => recentDay(at(day), '2027-01-03'))).toEqual([
    'Today',
    'Yesterday',
    'Jan 1',
    'Dec 31, 2026',
  ]);
});

test('an excerpt is one line, and never ends in half a character', () => {
  expect(excerptOf(' Two\n\nlines ')).toBe('Two lines');
  expect(excerptOf(`a${'🔧'.repeat(200)}`)).toBe(`a${'🔧'.repeat(119)}…`);
});
