import { givenAutopay } from '../../../dev/scenarios/autopay.js';
import { replaceSpan, spanAt } from '../books.js';

export async function setAutopay({ world, dice, book, state, now, today }) {
  if (!book.likesAutopay && dice.chance(0.8)) return false;
  const { id: methodId, kind } = dice.pick(book.methods);
  const day = dice.pick([
    book.dueDay,
    book.dueDay,
    dice.between(1, 28),
    Math.min(Number(today.slice(8)), 28),
  ]);
  const [before] = await world.list('autopays', { leaseId: book.leaseId });
  const { inForce } = await givenAutopay(world, book.tenant, { leaseId: book.leaseId, methodId, day });
  const skippedMonth = before?.enabled ? spanAt(book.mandates, now).skippedMonth : null;
  const rate = state.feeHistory.at(-1)[kind];
  if (!inForce) replaceSpan(book.mandates, now, { day, methodId, kind, rate, skippedMonth });
  book.lastChanceToRun = today;
}

async function turnOff({ book, now }) {
  await book.tenant.call('autopay.turnOff', { leaseId: book.leaseId });
  replaceSpan(book.mandates, now);
}

async function toggleSkip({ book, now }) {
  const mandate = spanAt(book.mandates, now);
  if (!mandate) return false;
  const { leaseId, tenant } = book;
  const [next] = (
    await tenant.call('autopay.quote', { leaseId, methodId: mandate.methodId, day: mandate.day })
  ).charges;
  if (!next) return false;

  const { periodMonth, skipped } = next;
  await tenant.call(skipped ? 'autopay.unskip' : 'autopay.skip', { leaseId, periodMonth });
  replaceSpan(book.mandates, now, { ...mandate, skippedMonth: skipped ? null : periodMonth });
}

export default {
  'turn on or change autopay': { weight: 8, run: setAutopay },
  'turn off autopay': { weight: 1, run: turnOff },
  'skip or unskip autopay': { weight: 3, run: toggleSkip },
};
