import { statementPaper } from '@doorsill/domain/papers/statement.js';
import { gatherStatement } from '@doorsill/domain/statements/gather.js';
import { totalsOf } from '@doorsill/domain/statements/statement.js';
import { expect, test } from 'vitest';
import { givenLease } from '../../../dev/scenarios/leases.js';
import {
  failPayment,
  givenMethod,
  pay,
  refundPayment,
  settlePayment,
} from '../../../dev/scenarios/payments.js';
import { givenLandlord } from '../../../dev/scenarios/properties.js';
import { openWorld } from '../../support/openWorld.js';
import { paperPages } from '../../support/pdfText.js';
import { repeatPayments } from '../../support/repeatPayments.js';

const statementOf = (landlord, scope, onProgress) =>
  gatherStatement(scope, (input) => landlord.call('statements.lines', input), onProgress);

const totalsFor = async (landlord, period, propertyId) =>
  totalsOf((await statementOf(landlord, { period, propertyId })).lines);

async function rentInFlight(world, method, terms) {
  const lease = await givenLease(world, terms);
  const methodId = await givenMethod(world, lease.tenant, method);
  return { ...lease, paymentId: await pay(world, lease.tenant, { leaseId: lease.leaseId, methodId }) };
}

async function rentPaid(world, terms) {
  const sent = await rentInFlight(world, 'card', terms);
  await settlePayment(world, sent.paymentId);
  return sent;
}

test('a payment that cleared on Mar 5 and was returned on Apr 20 leaves March standing', async () => {
  const world = openWorld({ now: '2027-02-27T15:00:00Z' });
  const { landlord, leaseId, paymentId } = await rentInFlight(world, 'bank');
  expect(await totalsFor(landlord, '2027')).toEqual({ collectedCents: 0, feeCents: 0 });

  await world.services.clock.stopAt('2027-03-05T15:00:00Z');
  await settlePayment(world, paymentId);
  const march = await statementOf(landlord, { period: '2027-03' });
  expect(march.lines).toMatchObject([{ date: '2027-03-05', collectedCents: 150000, feeCents: 500 }]);

  await world.services.clock.stopAt('2027-04-20T15:00:00Z');
  await failPayment(world, paymentId);
  expect(await world.read(`invoices/${leaseId}_2027-03`)).toMatchObject({ status: 'open' });
  expect(await statementOf(landlord, { period: '2027-03' })).toEqual(march);
  expect(await totalsFor(landlord, '2027-04')).toEqual({ collectedCents: -150000, feeCents: -500 });
});

test('a refund and then a return take back the payment once', async () => {
  const world = openWorld();
  const { landlord, paymentId } = await rentInFlight(world, 'bank');
  await settlePayment(world, paymentId);
  await refundPayment(world, paymentId, { amountCents: 50000 });
  await failPayment(world, paymentId);

  expect((await statementOf(landlord, { period: '2027-01' })).lines).toMatchObject([
    { type: 'payment', collectedCents: 150000, tenantName: 'Maya Okafor' },
    { type: 'refund', collectedCents: -50000 },
    { type: 'return', collectedCents: -100000 },
  ]);
});

test('a statement follows each property’s own calendar, and holds only its landlord’s money', async () => {
  const world = openWorld({ now: '2027-02-01T06:30:00Z' });
  const { landlord, propertyId } = await rentPaid(world);
  await rentPaid(world, { landlord, timeZone: 'America/Los_Angeles', rentCents: 8500 });

  expect(await totalsFor(landlord, '2027-02')).toEqual({ collectedCents: 150000, feeCents: 4380 });
  expect(await totalsFor(landlord, '2027-01')).toMatchObject({ collectedCents: 8500 });
  expect(await totalsFor(landlord, '2027')).toMatchObject({ collectedCents: 158500 });
  expect(await totalsFor(landlord, '2027', propertyId)).toMatchObject({ collectedCents: 150000 });
  expect(await totalsFor(await givenLandlord(world), '2027')).toMatchObject({ collectedCents: 0 });
});

test('a long statement has every line once across its pages, and prints every row and one total', async () => {
  const world = openWorld();
  const { landlord, propertyId } = await rentPaid(world, { name: 'Café & Söhne <A/B>' });
  const months = ['05', '06', '07', '08', '09', '10', '11', '12'].map((month) => `2026-${month}`);
  await repeatPayments(world, landlord, { months, copies: 150 });

  const progress = [];
  const year = await statementOf(landlord, { period: '2026' }, (fraction) => progress.push(fraction));
  expect(new Set(year.lines.map((line) => line.confirmationNumber)).size).toBe(1200);
  expect(totalsOf(year.lines).collectedCents).toBe(1200 * 150000);
  expect(progress).toEqual([1000 / 1200]);

  const december = await statementOf(landlord, { period: '2026-12', propertyId });
  const text = (await paperPages(statementPaper(december, '2027-01-15'))).join(' ');
  expect(text.match(/DS-COPY-\d{4}/g)).toEqual(december.lines.map((line) => line.confirmationNumber));
  expect(text.match(/Total \S+ \S+/g)).toEqual(['Total $6,570.00 $225,000.00']);
  expect(text).toContain('Café & Söhne <A/B>');
});

test('a statement is filed once, for its landlord alone', async () => {
  const world = openWorld();
  const { landlord, propertyId } = await givenLease(world);
  await Promise.all([1, 2].map(() => landlord.call('statements.file', { propertyId, period: '2027-01' })));

  expect(await world.list('documents', { kind: 'statement' })).toMatchObject([
    { title: 'January 2027 · Alder Court', scopeId: landlord.uid, leaseId: null, propertyId },
  ]);
});
