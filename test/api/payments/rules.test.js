import { describe, expect, test } from 'vitest';
import { settlePayment } from '../../../dev/scenarios/payments.js';
import { setPaymentRule } from '../../../dev/scenarios/roommates.js';
import { autopaying } from '../autopay/autopaying.js';
import { atField, noticesOf } from '../leases/support.js';
import { remindersTo } from '../notices/support.js';

const REASON = 'Rosa Alvarez says: “A notice has been served.”';

async function ruled(options) {
  const rental = await autopaying({ day: null, ...options });
  const { world, landlord, tenant, leaseId } = rental;
  return {
    ...rental,
    setRule: (...rule) => setPaymentRule(landlord, leaseId, ...rule),
    told: (kind) => noticesOf(world, tenant, kind),
    lastReminder: async () => (await remindersTo(world, tenant)).at(-1),
  };
}

test.each(['paused', 'full_only'])(
  '%s stops a token payment at the preview and at the confirm',
  async (mode) => {
    const { preview, confirm, setRule, processor, told } = await ruled();
    const earlier = await preview({ amountCents: 100 });
    await Promise.all([setRule(mode), setRule(mode)]);

    const refusal = { reason: mode, message: expect.stringContaining(REASON) };
    await expect(confirm(earlier)).rejects.toMatchObject(refusal);
    await expect(preview({ amountCents: 149999 })).rejects.toMatchObject(refusal);
    expect(await processor.listCharges()).toEqual([]);
    expect(await told('paymentRuleSet')).toEqual([expect.stringContaining(REASON)]);

    await setRule('any', '');
    expect(await confirm(await preview({ amountCents: 100 }))).toMatchObject({ amountCents: 100 });
    expect(await told('paymentRuleLifted')).toHaveLength(1);
  },
);

test('a rule needs a reason', async () => {
  const { setRule } = await ruled();
  await expect(setRule('paused', ' ')).rejects.toMatchObject(
    atField('reason', expect.stringContaining('why')),
  );
});

describe('a pause', () => {
  test('lets money in flight land', async () => {
    const { world, pay, setRule, lease } = await ruled({ method: 'bank' });
    const paymentId = await pay({ amountCents: 50000 });
    await setRule('paused');
    await settlePayment(world, paymentId);
    expect((await lease()).balanceCents).toBe(100000);
  });

  test('shows in the quote and the reminders, and holds autopay back until the month after it is lifted', async () => {
    const { setRule, sweepAt, attempts, told, lastReminder, act } = await ruled({ day: 1 });
    await setRule('paused');
    expect((await act('quote')).charges).toMatchObject(Array(3).fill({ blockedBy: 'paused' }));
    await sweepAt('2027-01-29');
    expect(await lastReminder()).toMatchObject({
      body: expect.stringContaining(REASON),
      link: { screen: 'Lease' },
    });
    expect((await lastReminder()).body).not.toContain('will charge');

    for (const hour of [9, 10]) await sweepAt('2027-02-01', hour);
    expect(await told('autopayBlocked')).toEqual([expect.stringContaining(REASON)]);
    await setRule('any');
    for (const date of ['2027-02-02', '2027-03-01']) await sweepAt(date);
    expect(await attempts()).toEqual(['2027-03-01 2027-03 150000']);
  });
});

describe('full payments only', () => {
  test('lets autopay pay the whole of what is due', async () => {
    const { setRule, sweepAt, attempts } = await ruled({ day: 28 });
    await setRule('full_only');
    await sweepAt('2027-01-28');
    expect(await attempts()).toEqual(['2027-01-28 2027-02 150000']);
  });

  test('holds back a share, and a month’s rent while an earlier month is owed', async () => {
    const { setRule, sweepAt, attempts, told, turnOn, lastReminder } = await ruled({ day: 1 });
    await setRule('full_only');
    await turnOn({ shareCents: 75000 });
    await sweepAt('2027-02-02');
    await turnOn();
    await sweepAt('2027-03-01');

    expect(await attempts()).toEqual([]);
    expect(await told('autopayBlocked')).toHaveLength(2);
    expect((await lastReminder()).body).toContain('Pay at least $3,000.00.');
  });

  test('asks for what is due, and is not met by paying a later month', async () => {
    const { leaseId, setRule, sweepAt, preview } = await ruled();
    await setRule('full_only');
    await sweepAt('2027-02-22');

    expect((await preview()).allocations).toMatchObject([{ label: 'February rent', stillOwedCents: 0 }]);
    await expect(preview({ invoiceId: `${leaseId}_2027-03` })).rejects.toThrow('Pay at least $3,000.00.');
  });
});
