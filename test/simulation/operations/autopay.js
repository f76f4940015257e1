import { givenAutopay } from '../../../dev/scenarios/autopay.js';
import { replaceSpan, spanAt } from '../books.js';

export async function setAutopay({ world, dice, book, payer, state, now, today }) {
  if (!payer || (!book.likesAutopay && dice.chance(0.8))) return false;
  const { id: methodId, kind } = dice.pick(payer.methods);
  const day = dice.pick([
    book.dueDay,
    book.dueDay,
    dice.between(1, 28),
    Math.min(Number(today.slice(8)), 28),
  ]);
  const isShare = book.tenants.length > 1 && dice.chance(0.75);
  const shareCents = isShare ? Math.floor((book.rentCents * dice.between(30, 70)) / 100) : null;
  const before = await world.read(`autopays/${book.leaseId}_${payer.uid}`);
  const { inForce } = await givenAutopay(world, payer, { leaseId: book.leaseId, methodId, day, shareCents });
  const skippedMonth = before?.enabled ? spanAt(payer.mandates, now).skippedMonth : null;
  const rate = state.feeHistory.at(-1)[kind];
  if (!inForce) replaceSpan(payer.mandates, now, { day, methodId, kind, rate, shareCents, skippedMonth });
  payer.lastChanceToRun = today;
}

async function turnOff({ book, payer, now }) {
  if (!payer) return false;
  await payer.call('autopay.turnOff', { leaseId: book.leaseId });
  replaceSpan(payer.mandates, now);
}

async function toggleSkip({ book, payer, now }) {
  const mandate = payer && spanAt(payer.mandates, now);
  if (!mandate) return false;
  const { leaseId } = book;
  const [next] = (
    await payer.call('autopay.quote', { leaseId, methodId: mandate.methodId, day: mandate.day })
  ).charges;
  if (!next) return false;

  const { periodMonth, skipped } = next;
  await payer.call(skipped ? 'autopay.unskip' : 'autopay.skip', { leaseId, periodMonth });
  replaceSpan(payer.mandates, now, { ...mandate, skippedMonth: skipped ? null : periodMonth });
}

export default {
  'turn on or change autopay': { weight: 8, run: setAutopay },
  'turn off autopay': { weight: 1, run: turnOff },
  'skip or unskip autopay': { weight: 3, run: toggleSkip },
};
