import { randomUUID } from 'node:crypto';
import { atomically } from '@doorsill/backend/services/atomic.js';
import { autopayCovering } from '@doorsill/backend/services/autopay/autopayCovering.js';
import { stopAutopay } from '@doorsill/backend/services/autopay/stopAutopay.js';
import { STANDARD_FEES } from '@doorsill/domain/money/fees.js';
import { describe, expect, test } from 'vitest';
import { givenLease } from '../../../dev/scenarios/leases.js';
import { changeFees, failPayment, givenMethod } from '../../../dev/scenarios/payments.js';
import { at, autopaying } from './autopaying.js';

describe('turning it on', () => {
  test('the quote defaults to the due day and gives the fee by either kind of method', async () => {
    const { act } = await autopaying({ method: 'bank', day: null });
    const { charges, fees } = await act('quote');
    expect(fees).toEqual({ bank: 500, card: 4380 });
    expect(charges).toMatchObject(
      ['02', '03', '04'].map((month) => ({ runDate: `2027-${month}-01`, totalCents: 150500 })),
    );
  });

  test('records what was agreed, and files one copy for the tenant alone', async () => {
    const { world, tenant, act, autopay, notices } = await autopaying({ day: null });
    const { digest, wording } = await act('quote');
    const request = { digest, authorizationId: randomUUID() };
    await Promise.all([act('turnOn', request), act('turnOn', request)]);

    const agreed = { wording, agreedAt: world.services.clock.now(), feeSchedule: STANDARD_FEES };
    expect(wording).toMatch(/Visa •• 4242 on the 1st.*2\.9% \+ 30¢.*\$1,543\.80/s);
    expect(await autopay()).toMatchObject({ enabled: true, day: 1, authorization: agreed });
    expect(await world.list('documents', { scopeId: tenant.uid })).toMatchObject([
      { landlordId: null, source: agreed },
    ]);
    expect(await notices('autopayOn')).toHaveLength(1);

    await act('turnOff');
    await act('turnOn', request);
    expect((await autopay()).enabled).toBe(false);
  });

  test('is refused if the fee has changed since the quote', async () => {
    const { world, act, autopay } = await autopaying({ day: null });
    const { digest } = await act('quote');
    await changeFees(world, { card: { ...STANDARD_FEES.card, fixedCents: 31 } });
    await expect(act('turnOn', { digest, authorizationId: randomUUID() })).rejects.toMatchObject({
      reason: 'terms_changed',
    });
    expect(await autopay()).toBeNull();
  });

  test('needs a day from 1 to 28, and a usable method and a lease of one’s own', async () => {
    const { world, tenant, turnOn } = await autopaying({ day: null });
    const other = await givenLease(world);
    const refusalOf = (changes) => turnOn(changes).catch(({ message }) => message);

    for (const day of [0, 29, 1.5, '5']) expect(await refusalOf({ day })).toBe('Choose a day from 1 to 28.');
    expect(await refusalOf({ methodId: null })).toBe('Choose how to pay.');
    expect(await refusalOf({ methodId: await givenMethod(world, tenant, 'unverifiedBank') })).toMatch(
      /^Verify/,
    );
    expect(await refusalOf({ methodId: await givenMethod(world, other.tenant) })).toMatch(
      /find that payment method/,
    );
    expect(await refusalOf({ leaseId: other.leaseId })).toMatch(/find that lease/);
  });
});

describe('skipping', () => {
  test('passes over one month, also if the day is changed', async () => {
    const { sweepAt, act, turnOn, attempts } = await autopaying();
    await act('skip', { periodMonth: '2027-02' });
    await act('skip', { periodMonth: '2027-02' });
    await turnOn({ day: 28 });
    for (const date of ['2027-01-28', '2027-02-01', '2027-02-28']) await sweepAt(date);
    expect(await attempts()).toEqual(['2027-02-28 2027-03 150000']);
  });

  test('can be undone, and comes too late once the charge is made', async () => {
    const { sweepAt, act, attempts } = await autopaying();
    await act('skip', { periodMonth: '2027-02' });
    await act('unskip', { periodMonth: '2027-02' });
    await sweepAt('2027-02-01');
    expect(await attempts()).toEqual(['2027-02-01 2027-02 150000']);
    await expect(act('skip', { periodMonth: '2027-02' })).rejects.toMatchObject({ reason: 'too_late' });
  });

  test('decides whether a reminder may count on autopay', async () => {
    const { world, tenant, act, lease, invoice } = await autopaying();
    const context = await world.backend.contextFor({}, 'anyone');
    const question = { lease: await lease(), invoiceId: (await invoice()).id, tenantId: tenant.uid };
    expect(await autopayCovering(context, question)).toMatchObject({
      runDate: '2027-02-01',
      totalCents: 154380,
    });
    await act('skip', { periodMonth: '2027-02' });
    expect(await autopayCovering(context, question)).toBeNull();
  });
});

describe('it goes off, with one notice,', () => {
  async function expectOff({ autopay, notices }, stopReason, words) {
    expect(await autopay()).toMatchObject({ enabled: false, nextRunAt: null, stopReason });
    expect(await notices('autopayOff')).toMatchObject([{ body: expect.stringContaining(words) }]);
  }

  test('when the tenant says so', async () => {
    const rental = await autopaying();
    await Promise.all([rental.act('turnOff'), rental.act('turnOff')]);
    await rental.sweepAt('2027-02-01');
    await expectOff(rental, 'tenant', 'You turned it off.');
    expect(await rental.attempts()).toEqual([]);
  });

  test('when its method is removed', async () => {
    const rental = await autopaying();
    await rental.tenant.call('methods.remove', { methodId: rental.methodId });
    await expectOff(rental, 'method_removed', 'Visa •• 4242 was removed.');
  });

  test('when a return revokes the mandate', async () => {
    const rental = await autopaying({ method: 'bank' });
    for (const date of ['2027-02-01', '2027-02-08']) await rental.sweepAt(date);
    await failPayment(rental.world, (await rental.payments())[0].id, 'unauthorized');
    await expectOff(rental, 'mandate_revoked', 'Your bank no longer allows');
  });

  test('when its card has expired, and a new method can still pay that day', async () => {
    const rental = await autopaying();
    await rental.turnOn({
      methodId: await givenMethod(rental.world, rental.tenant, 'card', { expiry: '01/27' }),
    });
    await rental.sweepAt('2027-02-01');
    await expectOff(rental, 'card_expired', 'February rent wasn’t paid.');
    await rental.turnOn();
    expect(await rental.payments()).toMatchObject([{ status: 'processing' }]);
  });

  test('after the last rent of a lease, having followed its extension and its new rent', async () => {
    const rental = await autopaying();
    const change = (name, input) =>
      rental.landlord.call(`leases.${name}`, { leaseId: rental.leaseId, ...input });
    await change('end', { endDate: '2027-02-28' });
    await rental.sweepAt('2027-02-01');
    await change('extend', { endDate: '2027-05-31' });
    await change('changeRent', { rentCents: 155000, from: '2027-04-01' });
    for (const date of ['2027-03-01', '2027-04-01', '2027-04-25']) await rental.sweepAt(date);
    await change('end', { endDate: '2027-04-30' });
    await rental.sweepAt('2027-05-01');

    expect(await rental.attempts()).toEqual([
      '2027-02-01 2027-02 150000',
      '2027-03-01 2027-03 150000',
      '2027-04-01 2027-04 155000',
    ]);
    await expectOff(rental, 'lease_ended', 'Your lease has ended.');
  });
});

test('stopping one tenant’s autopay leaves the others on', async () => {
  const { world, tenant, autopay, notices } = await autopaying({ now: at('2027-01-20') });
  const context = await world.backend.contextFor({}, 'anyone');
  const stop = (match) => atomically(context, (work) => stopAutopay(work, context, match, 'account_deleted'));

  await expect(stop({})).rejects.toThrow('needs a method, a lease or a tenant');
  expect(await stop({ tenantId: 'someone-else' })).toBe(0);
  expect(await stop({ tenantId: tenant.uid })).toBe(1);
  expect((await autopay()).enabled).toBe(false);
  expect(await notices('autopayOff')).toEqual([]);
});
