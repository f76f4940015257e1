import { MINUTE } from '@doorsill/domain/durations.js';
import { expect, test } from 'vitest';
import { changeFees, settlePayment } from '../../../dev/scenarios/payments.js';
import { renting } from './renting.js';

const refusalOf = (attempt) =>
  attempt.then(
    () => expect.unreachable('It was accepted.'),
    (error) => error,
  );

test('the tenant is charged the previewed total, and the landlord gets the full rent', async () => {
  const rent = await renting();
  const preview = await rent.preview();
  expect(preview).toMatchObject({ feeCents: 4380, totalCents: 154380, fees: { bank: 500, card: 4380 } });

  const payment = await rent.confirm(preview);
  expect(payment).toMatchObject({ id: preview.id, status: 'processing', methodLabel: 'Visa •• 4242' });
  expect(payment.confirmationNumber).toMatch(/^DS-[2-9A-HJKMNP-TV-Z]{4}-[2-9A-HJKMNP-TV-Z]{4}$/);
  expect(await rent.lease()).toMatchObject({ balanceCents: 150000, inFlightCents: 150000, payableCents: 0 });
  expect(await rent.notices('rentReceived')).toEqual([]);
  expect(await rent.landlord.call('payments.outcome', { paymentId: payment.id })).toBeNull();

  await settlePayment(rent.world, payment.id);
  expect(await rent.processor.listCharges()).toMatchObject([{ totalCents: 154380, payoutCents: 150000 }]);
  expect(await rent.payment(payment.id)).toMatchObject({ status: 'succeeded' });
  expect(await rent.invoice()).toMatchObject({ status: 'paid', paidCents: 150000 });
  expect(await rent.notices('paymentSucceeded')).toMatchObject([{ userId: rent.tenant.uid }]);
  expect(await rent.notices('rentReceived')).toMatchObject([
    { userId: rent.landlord.uid, body: 'Maya Okafor paid $1,500.00 for Alder Court · Unit 2B.' },
  ]);
});

test('an amount runs from $1.00 to what is payable plus a month, and the rest is credit', async () => {
  const rent = await renting();
  const problemWith = async (amountCents) => (await refusalOf(rent.preview({ amountCents }))).details.fields;
  expect(await problemWith(99)).toEqual({ amountCents: 'Enter at least $1.00.' });
  expect(await problemWith(300001)).toEqual({ amountCents: 'Enter at most $3,000.00.' });
  expect(await problemWith(100.5)).toEqual({ amountCents: 'Enter an amount in whole cents.' });

  const paymentId = await rent.pay({ amountCents: 300000 });
  expect((await refusalOf(rent.preview({ amountCents: 100 }))).reason).toBe('paid_ahead');
  await settlePayment(rent.world, paymentId);
  expect(await rent.lease()).toMatchObject({ balanceCents: 0, creditCents: 150000 });
});

test('without a method the fees are quoted and nothing can be confirmed', async () => {
  const rent = await renting();
  expect(await rent.preview({ methodId: null })).toMatchObject({ id: null, fees: { bank: 500, card: 4380 } });
  expect(await rent.world.list('previews')).toEqual([]);
});

test('a charge whose reply is lost, confirmed three times, is one charge with one number', async () => {
  const rent = await renting();
  const preview = await rent.preview();
  await rent.processor.setFaults({ calls: 'lostReply' });
  const answers = [await rent.confirm(preview), await rent.confirm(preview)];
  await rent.processor.setFaults({ calls: 'normal' });
  answers.push(await rent.confirm(preview));

  expect(answers.map(({ status }) => status)).toEqual(['pending', 'pending', 'processing']);
  expect(new Set(answers.map(({ confirmationNumber }) => confirmationNumber)).size).toBe(1);
  expect(await rent.processor.listCharges()).toMatchObject([{ totalCents: 154380 }]);
});

test('one preview confirmed six times at once is one payment, and every caller is told so', async () => {
  const rent = await renting();
  const preview = await rent.preview();
  const answers = await Promise.all(Array.from({ length: 6 }, () => rent.confirm(preview)));

  expect(answers.map(({ id }) => id)).toEqual(Array(6).fill(preview.id));
  expect(await rent.processor.listCharges()).toHaveLength(1);
  expect((await rent.lease()).inFlightCents).toBe(150000);
});

test('of two phones that confirm the full rent together, one pays and the other learns why not', async () => {
  const rent = await renting();
  const previews = [await rent.preview(), await rent.preview()];
  const results = await Promise.allSettled(previews.map(rent.confirm));

  expect(results.map(({ reason }) => reason?.reason ?? 'paid').sort()).toEqual(['balance_changed', 'paid']);
  const { message, details } = results.find(({ reason }) => reason).reason;
  expect(message).toContain('$0.00 is left to pay');
  expect(details.preview).toMatchObject({ payableCents: 0, creditCents: 150000 });
  expect(await rent.processor.listCharges()).toHaveLength(1);
});

test('a change of fees refuses the confirm and offers the new fee', async () => {
  const rent = await renting();
  const stale = await rent.preview();
  await changeFees(rent.world, { card: { basisPoints: 300, fixedCents: 30, capCents: null } });

  const { reason, details } = await refusalOf(rent.confirm(stale));
  expect([reason, details.preview.feeCents]).toEqual(['fee_changed', 4530]);
  expect(await rent.processor.listCharges()).toEqual([]);

  await rent.confirm(details.preview);
  expect(await rent.processor.listCharges()).toMatchObject([{ totalCents: 154530 }]);
});

test('a refused preview stays refused when the old figures come back', async () => {
  const rent = await renting();
  const preview = await rent.preview();
  await rent.processor.setPayoutStatus(rent.landlord.uid, 'restricted');
  expect((await refusalOf(rent.confirm(preview))).reason).toBe('payouts_closed');

  await rent.processor.setPayoutStatus(rent.landlord.uid, 'ready');
  expect((await refusalOf(rent.confirm(preview))).reason).toBe('preview_expired');
});

test('a preview lives 15 minutes, and is its owner’s alone', async () => {
  const rent = await renting();
  const preview = await rent.preview();
  await refusalOf(rent.landlord.call('payments.confirm', { previewId: preview.id }));
  expect(await rent.landlord.call('payments.outcome', { paymentId: preview.id })).toBeNull();

  rent.wait(15 * MINUTE);
  const { reason, details } = await refusalOf(rent.confirm(preview));
  expect([reason, details.preview.totalCents]).toEqual(['preview_expired', 154380]);
  expect(await rent.world.list('payments')).toEqual([]);
});

test('“it never went through” is final, even against a confirm that is on its way', async () => {
  const rent = await renting();
  const outcomeOf = ({ id }) => rent.tenant.call('payments.outcome', { paymentId: id });
  const delayed = await rent.preview();
  expect(await outcomeOf(delayed)).toBeNull();
  expect((await refusalOf(rent.confirm(delayed))).reason).toBe('preview_expired');

  for (let round = 0; round < 4; round += 1) {
    const preview = await rent.preview({ amountCents: 1000 });
    const [, outcome] = await Promise.all([rent.confirm(preview).catch(() => null), outcomeOf(preview)]);
    expect(Boolean(await rent.processor.getCharge(preview.id))).toBe(outcome !== null);
  }
});
