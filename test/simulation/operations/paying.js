import { givenMethod } from '../../../dev/scenarios/payments.js';
import { feeUnder, monthsOn, openCentsOf, spanAt } from '../books.js';
import { together } from './together.js';

const METHODS = {
  card: 7,
  debitCard: 2,
  bank: 9,
  declinedCard: 1,
  checkedCard: 2,
  emptyBank: 1,
  returningBank: 1,
};

export async function addMethod({ world, dice, payer, today }) {
  const name = dice.weighted(METHODS);
  const [year, month] = monthsOn(today, dice.between(1, 30), 1).split('-');
  const id = await givenMethod(world, payer, name, { expiry: `${month}/${year}` });
  payer.methods.push({ id, kind: /bank/i.test(name) ? 'bank' : 'card' });
}

async function preview({ world, dice, book, payer, state }) {
  const { payableCents } = await world.read(`leases/${book.leaseId}`);
  const amounts = {
    all: payableCents,
    part: Math.floor((payableCents * dice.between(5, 70)) / 100),
    nearlyAll: payableCents - dice.between(1, 99),
    ahead: Math.max(payableCents, 0) + dice.between(100, book.rentCents),
  };
  const amountCents = amounts[dice.weighted({ all: 4, part: 9, nearlyAll: 2, ahead: 1 })];
  const method = dice.pick(payer.methods);
  if (amountCents < 100 || !method) return null;

  const shown = await payer.call('payments.preview', {
    leaseId: book.leaseId,
    methodId: method.id,
    amountCents,
  });
  return {
    ...shown,
    payer,
    amountCents,
    rightFeeCents: feeUnder(state.feeHistory.at(-1)[method.kind], amountCents),
  };
}

async function confirmTogether({ world, book, dice, processor, now, today }, previews) {
  if (spanAt(book.rules, now)?.mode === 'full_only' && !book.dueAt.has(now)) {
    const { openInvoices } = await world.read(`leases/${book.leaseId}`);
    book.dueAt.set(now, openCentsOf(openInvoices.filter(({ dueDate }) => dueDate <= today)));
  }
  for (const shown of previews) book.confirmed.set(shown.id, shown);
  const [{ id }] = await together(previews, (shown) =>
    shown.payer.call('payments.confirm', { previewId: shown.id }),
  );

  const check = (await processor.getCharge(id))?.nextAction;
  if (check && dice.chance(0.7))
    await processor.answerCheck(check.clientSecret, { approved: dice.chance(0.7) });
}

/** Those who rely on autopay seldom pay by hand. */
const previewed = (act) => async (turn) => {
  const shown = turn.payer && (!turn.book.likesAutopay || turn.dice.chance(0.06)) && (await preview(turn));
  return shown ? act(turn, shown) : false;
};

/** The second phone is a roommate's, where there is one. */
async function payFromTwoPhones(turn, first) {
  const payer = turn.book.tenants.find((other) => other !== turn.payer) ?? turn.payer;
  const rivals = [first, (await preview({ ...turn, payer })) ?? first];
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
  const shown = turn.payer?.unconfirmed.pop() ?? [...turn.book.confirmed.values()].at(-1);
  return shown ? confirmTogether(turn, [shown]) : false;
}

function askForOutcome({ book }) {
  const shown = [...book.confirmed.values()].at(-1);
  return shown ? shown.payer.call('payments.outcome', { paymentId: shown.id }) : false;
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
  'preview and walk away': {
    weight: 20,
    run: previewed(({ payer }, shown) => payer.unconfirmed.push(shown)),
  },
  'confirm an old preview': { weight: 8, canCrash: true, run: confirmOldPreview },
  'ask for an outcome': {
    weight: 6,
    canCrash: true,
    run: askForOutcome,
  },
  'add a method': { weight: 4, run: (turn) => turn.payer?.methods.length < 4 && addMethod(turn) },
  'remove a method': {
    weight: 1,
    run: ({ payer }) =>
      payer?.methods.length > 1 && payer.call('methods.remove', { methodId: payer.methods.shift().id }),
  },
};
