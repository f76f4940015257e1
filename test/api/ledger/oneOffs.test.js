import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { settlePayment } from '../../../dev/scenarios/payments.js';
import { addCharge, addCredit } from '../../../dev/scenarios/records.js';
import { at, autopaying } from '../autopay/autopaying.js';
import { refusedAt, statementOf } from './support.js';

const billWater = ({ landlord, leaseId }, details) =>
  addCharge(landlord, { leaseId, label: 'Water', amountCents: 6000, ...details });

test('with March’s rent issued, water paid on its day is paid, and autopay takes the whole rent', async () => {
  const rental = await autopaying({ now: at('2027-02-20') });
  const waterId = await billWater(rental, { dueDate: '2027-02-20' });
  await settlePayment(rental.world, await rental.pay({ amountCents: 6000 }));
  expect((await rental.world.read(`invoices/${waterId}`)).status).toBe('paid');

  await rental.sweepAt('2027-03-01');
  expect(await rental.attempts()).toEqual(['2027-03-01 2027-03 150000']);
});

test('a charge is billed once, never in the past, and autopay leaves it alone', async () => {
  const rental = await autopaying();
  await expect(billWater(rental, { dueDate: '2027-01-14' })).rejects.toMatchObject(refusedAt('dueDate'));
  const water = { id: randomUUID(), dueDate: '2027-02-01' };
  await Promise.all([billWater(rental, water), billWater(rental, water)]);
  expect(await rental.notices('chargeAdded')).toMatchObject([{ title: 'New charge: Water' }]);

  await rental.sweepAt('2027-02-01');
  await rental.sweepAt('2027-02-02');
  expect(await rental.attempts()).toEqual(['2027-02-01 2027-02 150000']);
  expect((await rental.lease()).openInvoices).toMatchObject([{ label: 'Water', paidCents: 0 }]);
});

test('a credit is given once, lowers what autopay takes, and is not money collected', async () => {
  const { landlord, leaseId, sweepAt, attempts, notices } = await autopaying();
  const repair = { id: randomUUID(), leaseId, label: 'Repair', amountCents: 12000 };
  await Promise.all([1, 2, 3].map(() => addCredit(landlord, repair)));
  expect(await notices('creditAdded')).toMatchObject([{ body: expect.stringContaining('$1,380.00') }]);
  expect((await statementOf(landlord, '2027-01')).lines).toEqual([]);

  await sweepAt('2027-02-01');
  expect(await attempts()).toEqual(['2027-02-01 2027-02 138000']);
});
