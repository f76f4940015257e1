import { expect, test } from 'vitest';
import { DAY, MINUTE } from '../durations.js';
import { CODE_ALPHABET, CODE_LENGTH, readInviteCode } from './code.js';
import { inviteState } from './validity.js';

test('a code carries 60 bits, and each of its characters reads as itself', () => {
  expect(CODE_LENGTH * Math.log2(new Set(CODE_ALPHABET).size)).toBe(60);
  const codes = [...CODE_ALPHABET].map((character) => character.repeat(CODE_LENGTH));
  expect(codes.map(readInviteCode)).toEqual(codes);
});

test.each([
  '7K3M-Q9XD-B201',
  ' 7k3m q9xd b201\n',
  '7K3M–Q9XD–B2Ol',
  'doorsill://invite/7K3MQ9XDB201',
  'Accept it at https://rent.example/invite/7K3MQ9XDB201?from=mail.\nOr enter this code',
])('%j is read as its code', (text) => {
  expect(readInviteCode(text)).toBe('7K3MQ9XDB201');
});

test.each(['', '7K3M-Q9XD', '7K3M-Q9XD-B2011', 'UUUU-UUUU-UUUU', 'https://rent.example/invite/'])(
  '%j holds no code',
  (text) => {
    expect(readInviteCode(text)).toBeNull();
  },
);

test('an invite whose sending never finished counts as not sent, until it expires', () => {
  const invite = { status: 'pending', delivery: 'sending', createdAt: 0, expiresAt: 14 * DAY };
  expect([MINUTE, 3 * MINUTE, 14 * DAY].map((now) => inviteState(invite, now))).toEqual([
    'sending',
    'failed',
    'expired',
  ]);
});
