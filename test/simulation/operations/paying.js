import { givenMethod } from '../../../dev/scenarios/payments.js';
import { feeUnder, monthsOn } from '../books.js';

const METHODS = {
  card: 7,
  debitCard: 2,
  bank: 9,
  declinedCard: 1,
  checkedCard: 2,
  emptyBank: 1,
  returningBank: 1,
};

export async function addMethod({ world, dice, book, today }) {
  const name = dice.weighted(METHODS);
  const [year, month] = monthsOn(today, dice.between(1, 30), 1).split('-');
  const id = await givenMethod(world, book.tenant, name, { expiry: `${month}/${year}` });
  book.methods.push({ id, kind: /bank/i.test(name) ? 'bank' : 'card' });
}

async function preview({ world, dice, book, state }) {
  const { payableCents } = await world.read(`leases/${book.leaseId}`);
  const amounts = {
    all: payableCents,
    part: Math.floor((payableCents * dice.between(5, 70)) / 100),
    nearlyAll: payableCents - dice.between(1, 99),
    ahead: Math.max(payableCents, 0) + dice.between(100, book.rentCents),
  };
  const amountCents = amounts[dice.weighted({ all: 4, part: 9, nearlyAll: 2, ahead: 1 })];
  const method = dice.pick(book.methods);
  if (amountCents < 100 || !method) return null;

  const shown = await book.tenant.call('payments.preview', {
    leaseId: book.leaseId,
    methodId: method.id,
    amountCents,
  });
  return {
    ...shown,
    amountCents,
    rightFeeCents: feeUnder(state.feeHistory.at(-1)[method.kind], amountCents),
  };
}

/** Waits for every confirm, so that none is still running when the next operation starts. */
async function confirmTogether({ book, dice, processor }, previews) {
  for (const shown of previews) book.confirmed.set(shown.id, shown);
  const calls = previews.map(({ id }) => book.tenant.call('payments.confirm', { previewId: id }));
  await Promise.allSettled(calls);
  const [{ id }] = await Promise.all(calls);

  const check = (await processor.getCharge(id))?.nextAction;
  if (check && dice.chance(0.7))
    await processor.answerCheck(check.clientSecret, { approved: dice.chance(0.7) });
}

/** Those who rely on autopay seldom pay by hand. */
const previewed = (act) => async (turn) => {
  const shown = (!turn.book.likesAutopay || turn.dice.chance(0.06)) && (await preview(turn));
  return shown ? act(turn, shown) : false;
};

async function payFromTwoPhones(turn, first) {
  const rivals = [first, (await preview(turn)) ?? first];
  turn.book.races.push(rivals.map(({ id }) => id));
  await confirmTogether(turn, rivals);
}

async function confirmAfterLostReply(turn, shown) {
  const faults = await turn.processor.getFaults();
  await turn.processor.setFaults({ calls: 'lostReply' });
  await confirmTogether(turn, [shown]).finally(() => turn.processor.setFaults(faults));
  await confirmTogether(turn, [shown]);
}

function confirmOldPreview(turn) {
  const shown = turn.book.unconfirmed.pop() ?? [...turn.book.confirmed.values()].at(-1);
  return shown ? confirmTogether(turn, [shown]) : false;
}

export default {
  pay: { weight: 110, canCrash: true, run: previewed((turn, shown) => confirmTogether(turn, [shown])) },
  'confirm three times at once': {
    weight: 40,
    canCrash: true,
    run: previewed((turn, shown) => confirmTogether(turn, [shown, shown, shown])),
  },
  'pay from two phones at once': { weight: 40, canCrash: true, run: previewed(payFromTwoPhones) },
  'lose the reply and confirm again': { weight: 40, canCrash: true, run: previewed(confirmAfterLostReply) },
  'preview and walk away': { weight: 20, run: previewed(({ book }, shown) => book.unconfirmed.push(shown)) },
  'confirm an old preview': { weight: 8, canCrash: true, run: confirmOldPreview },
  'ask for an outcome': {
    weight: 6,
    canCrash: true,
    run: ({ book }) =>
      book.confirmed.size > 0 &&
      book.tenant.call('payments.outcome', { paymentId: [...book.confirmed.keys()].at(-1) }),
  },
  'add a method': { weight: 4, run: (turn) => turn.book.methods.length < 4 && addMethod(turn) },
  'remove a method': {
    weight: 1,
    run: ({ book }) =>
      book.methods.length > 1 && book.tenant.call('methods.remove', { methodId: book.methods.shift().id }),
  },
};
