import { expect, test } from 'vitest';
import { contactOf, formatPhone, maskAddress } from './addresses.js';
import { looseEnds } from './closing.js';
import { readRecoveryCode } from './codes.js';

test('a masked address keeps neither the name nor its length', () => {
  expect(maskAddress(contactOf({ email: 'maya.okafor@example.com' }))).toBe('m•••@example.com');
  expect(maskAddress(contactOf({ email: null, phone: '+14155550134' }))).toBe('•••-•••-0134');
});

test('a number reads as it is dialed', () => {
  expect(['+14155550134', '+442079460018'].map(formatPhone)).toEqual(['(415) 555-0134', '+44 20 7946 0018']);
});

test.each([
  ['3f9a-07c2-b41e', '3f9a-07c2-b41e'],
  [' 3F9A O7C2 B4lE\n', '3f9a-07c2-b41e'],
  ['3f9a-07c2', null],
  ['3f9a-07c2-b41z', null],
])('the recovery code typed as %j is %j', (typed, code) => expect(readRecoveryCode(typed)).toBe(code));

test('a tenant waits for their own payments, and a landlord for everyone’s', () => {
  const inFlight = [
    { payerId: 'maya', amountCents: 50000 },
    { payerId: 'noor', amountCents: 70000 },
  ];
  const leases = [
    {
      landlordId: 'rosa',
      tenantIds: ['maya'],
      status: 'active',
      inFlight,
      payableCents: 30000,
      creditCents: 0,
    },
  ];

  expect(looseEnds('maya', leases)).toMatchObject({
    liveLeaseCount: 0,
    inFlightCents: 50000,
    owedCents: 30000,
  });
  expect(looseEnds('noor', leases), 'a removed tenant').toMatchObject({ inFlightCents: 70000, owedCents: 0 });
  expect(looseEnds('rosa', leases)).toMatchObject({ liveLeaseCount: 1, inFlightCents: 120000, owedCents: 0 });
});
