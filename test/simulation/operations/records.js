import { randomUUID } from 'node:crypto';
import {
  addCharge,
  addCredit,
  recordPayment,
  refundByLandlord,
  reversePayment,
} from '../../../dev/scenarios/records.js';
import { daysOn } from '../books.js';
import { together } from './together.js';

/** The landlord's phone sends each entry twice. Gives its id. */
async function enterTwice({ landlord, leaseId }, enter, details) {
  const id = randomUUID();
  await together([1, 2], () => enter(landlord, { ...details, id, leaseId }));
  return id;
}

async function record({ dice, book, payer, today }) {
  const amountCents = dice.between(100, book.rentCents);
  const method = dice.pick(['check', 'cash', 'transfer']);
  const date = daysOn(today, -dice.pick([0, dice.between(1, 60)]));
  const id = await enterTwice(book, recordPayment, { amountCents, method, date, payerId: payer?.uid });
  book.recorded.push({ id, keptCents: amountCents });
}

const onARecord = (act) => (turn) => {
  const payment = turn.dice.pick(turn.book.recorded.filter(({ keptCents }) => keptCents >= 100));
  return payment ? act(turn, payment) : false;
};

async function reverse({ book: { landlord, leaseId } }, payment) {
  await reversePayment(landlord, { leaseId, paymentId: payment.id });
  payment.keptCents = 0;
}

async function handBack({ dice, book }, payment) {
  const { id: paymentId, keptCents, refundedCents = 0 } = payment;
  const wish = { amountCents: dice.between(100, keptCents), owedAgain: dice.chance(0.5) };
  const id = await enterTwice(book, refundByLandlord, { ...wish, paymentId, refundedCents });
  book.refunds.push({ ...wish, ids: [id] });
  payment.keptCents -= wish.amountCents;
  payment.refundedCents = refundedCents + wish.amountCents;
}

async function charge({ dice, book, today }) {
  const water = {
    label: 'Water',
    amountCents: dice.between(100, 20000),
    dueDate: daysOn(today, dice.between(0, 20)),
  };
  await enterTwice(book, addCharge, water);
  book.oneOffs.push(water);
}

async function credit({ dice, book }) {
  const amountCents = dice.between(100, 20000);
  await enterTwice(book, addCredit, { label: 'Repair credit', amountCents });
  book.creditedCents += amountCents;
}

export default {
  'record a payment': { weight: 10, run: record },
  'reverse a recorded payment': { weight: 3, run: onARecord(reverse) },
  'refund a recorded payment': { weight: 3, run: onARecord(handBack) },
  'add a charge': { weight: 8, run: charge },
  'add a credit': { weight: 4, run: credit },
};
