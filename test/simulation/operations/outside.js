import { randomUUID } from 'node:crypto';
import { changeFees } from '../../../dev/scenarios/payments.js';
import { refundByLandlord } from '../../../dev/scenarios/records.js';
import { DAY, replaceSpan, sum } from '../books.js';
import { together } from './together.js';

const RETURN_WINDOW = 60 * DAY;
const WEBHOOKS = { normal: 4, duplicate: 1, late: 1, reordered: 1, lost: 2, early: 1 };
const CALLS = { normal: 7, lostReply: 2, unreachable: 1 };

/** Ids are random, so the charges are put in an order that a seed repeats. */
const onACharge = (statuses, act) => async (turn) => {
  const fitting = (await turn.processor.listCharges())
    .filter(({ status, createdAt }) => statuses.includes(status) && createdAt > turn.now - RETURN_WINDOW)
    .sort((a, b) => a.createdAt - b.createdAt || a.totalCents - b.totalCents);
  return fitting.length > 0 && act(turn, turn.dice.pick(fitting));
};

const bounce = ({ processor, dice }, { paymentId, kind }) =>
  kind === 'bank' && processor.fail(paymentId, dice.weighted({ insufficient_funds: 9, unauthorized: 1 }));

function refund({ processor, dice, now }, { paymentId, payoutCents, refunds }) {
  const leftCents = payoutCents - sum(refunds, 'amountCents');
  const amountCents = dice.pick([leftCents, dice.between(1, leftCents)]);
  return (
    leftCents > 0 &&
    processor.refundFromDashboard({ paymentId, refundId: `dashboard-${now}`, amountCents, owedAgain: true })
  );
}

/** The landlord asks on two phones, sometimes for a cent more than is left. */
async function refundInTheApp({ world, dice, state }, { paymentId }) {
  const { leaseId, amountCents: paidCents, refundedCents } = await world.read(`payments/${paymentId}`);
  const book = state.books.find((other) => other.leaseId === leaseId);
  const leftCents = paidCents - refundedCents;
  const amountCents = dice.pick([
    leftCents,
    leftCents + 1,
    dice.between(1, leftCents),
    dice.between(1, leftCents),
  ]);
  const wish = { amountCents, owedAgain: dice.chance(0.5) };
  const ids = [randomUUID(), randomUUID()];
  book.refunds.push({ ...wish, ids });
  await together(ids, (id) =>
    refundByLandlord(book.landlord, { ...wish, id, leaseId, paymentId, refundedCents }),
  );
}

async function replayEvent({ processor, dice }) {
  const event = dice.pick(await processor.listEvents());
  return Boolean(event) && processor.resend(event.id);
}

function setFees({ world, dice, state, now }) {
  const fees = {
    bank: { basisPoints: dice.between(50, 120), fixedCents: 0, capCents: dice.between(300, 900) },
    card: { basisPoints: dice.between(240, 350), fixedCents: dice.between(0, 50), capCents: null },
  };
  replaceSpan(state.feeHistory, now, fees);
  return changeFees(world, fees);
}

/** One landlord at a time is paused, until this comes round again. */
function togglePayouts({ processor, dice, book, state }) {
  const { paused } = state;
  if (!paused && dice.chance(0.7)) return false;
  state.paused = paused ? null : book.landlord.uid;
  return processor.setPayoutStatus(paused ?? state.paused, paused ? 'ready' : 'restricted');
}

export default {
  'processor settles what is due': {
    weight: 24,
    canCrash: true,
    run: ({ processor }) => processor.catchUp(),
  },
  'processor changes its faults': {
    weight: 10,
    run: ({ processor, dice }) =>
      processor.setFaults({ webhooks: dice.weighted(WEBHOOKS), calls: dice.weighted(CALLS) }),
  },
  'processor replays an event': { weight: 6, canCrash: true, run: replayEvent },
  'bank fails or returns a payment': {
    weight: 5,
    canCrash: true,
    run: onACharge(['processing', 'succeeded'], bounce),
  },
  'refund at the processor': { weight: 1, canCrash: true, run: onACharge(['succeeded'], refund) },
  'refund from two phones at once': {
    weight: 6,
    canCrash: true,
    run: onACharge(['succeeded'], refundInTheApp),
  },
  'change the fees': { weight: 1, run: setFees },
  'pause or resume payouts': { weight: 2, run: togglePayouts },
};
