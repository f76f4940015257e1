import { givenRoommate, removeTenant, setPaymentRule } from '../../../dev/scenarios/roommates.js';
import { Payer, replaceSpan, spanAt } from '../books.js';
import { addMethod } from './paying.js';

const MOST_TENANTS = 3;
const SHARE_OF_LEASES_WITH_RULES = 0.15;

export async function welcome(turn, tenant) {
  const payer = new Payer(tenant, (await turn.processor.openCustomer(tenant.uid)).id);
  turn.book.payers.push(payer);
  await addMethod({ ...turn, payer });
}

export async function inviteTenant(turn) {
  const { landlord, leaseId, tenants } = turn.book;
  if (tenants.length === MOST_TENANTS) return false;
  await welcome(turn, await givenRoommate(turn.world, { landlord, leaseId }));
}

async function remove({ dice, book, payer, now }) {
  if (!book.tenants.includes(payer) || (book.tenants.length === 1 && dice.chance(0.9))) return false;
  await removeTenant(book.landlord, book.leaseId, payer);
  payer.removedAt = now;
  replaceSpan(payer.mandates, now);
}

/** Most leases have no rule, so once enough have one, this lifts one. */
async function changeRule({ dice, state, book: drawn, now }) {
  const ruled = state.books.filter(({ rules }) => spanAt(rules, now));
  const lifts = ruled.length > state.books.length * SHARE_OF_LEASES_WITH_RULES;
  const [book, mode] = lifts ? [dice.pick(ruled), 'any'] : [drawn, dice.pick(['paused', 'full_only'])];
  await setPaymentRule(book.landlord, book.leaseId, mode);
  replaceSpan(book.rules, now, !lifts && { mode });
}

export default {
  'invite a tenant': { weight: 3, run: inviteTenant },
  'remove a tenant': { weight: 4, run: remove },
  'limit payments, or stop limiting them': { weight: 6, run: changeRule },
};
