import { newId } from './sessions.js';
import { cardMonthAt } from './vault.js';

const failedWith = (failureCode) => ({ status: 'failed', failureCode, nextAction: null, dueAt: null });

/** A copy, as an answer over the network would be. */
export const viewOf = ({ behaviour, ...charge }) => structuredClone(charge);

/** Taking an order, and all that can happen before money begins to move. */
export function createCharges({ state, clock, emit, beginClearing }) {
  /** By idempotency key. */
  const charges = (state.charges ??= {});

  function record({ idempotencyKey, ...order }) {
    const { kind = null, label = null, behaviour = {} } = state.methods[order.methodId] ?? {};
    const start = { id: newId('ch'), nextAction: null, failureCode: null, refunds: [], dueAt: null };
    charges[idempotencyKey ?? start.id] = {
      ...order,
      ...start,
      kind,
      label,
      behaviour,
      createdAt: clock.now(),
    };
    return charges[idempotencyKey ?? start.id];
  }

  function declineFor({ methodId, customerId, payoutAccountId, unattended }) {
    const method = state.methods[methodId];
    if (state.payoutAccounts[payoutAccountId]?.status !== 'ready') return 'payouts_unavailable';
    if (method?.status !== 'ready' || method.customerId !== customerId) return 'method_unavailable';
    if (method.expiresMonth && method.expiresMonth < cardMonthAt(clock.now())) return 'expired_card';
    return unattended && method.behaviour.needsCheck ? 'extra_check' : method.behaviour.declines;
  }

  async function take(order) {
    const charge = record(order);
    const decline = declineFor(order);
    if (decline) return Object.assign(charge, failedWith(decline));
    if (charge.behaviour.needsCheck) {
      return Object.assign(charge, { status: 'needs_action', nextAction: { clientSecret: newId('secret') } });
    }
    const reply = { ...charge, status: 'processing' };
    await beginClearing(charge);
    return reply;
  }

  function awaitingCheck(clientSecret) {
    const charge = Object.values(charges).find(({ nextAction }) => nextAction?.clientSecret === clientSecret);
    if (!clientSecret || !charge) throw new Error('This payment is no longer waiting for approval.');
    return charge;
  }

  return {
    charge: async (order) => viewOf(charges[order.idempotencyKey] ?? (await take(order))),
    async getCharge(paymentId) {
      const charge = findCharge(state, paymentId);
      return charge ? viewOf(charge) : null;
    },
    async cancelCharge(order) {
      const known = charges[order.idempotencyKey];
      if (known && known.status !== 'needs_action') return viewOf(known);
      return viewOf(Object.assign(known ?? record(order), failedWith('cancelled')));
    },
    listCharges: async () => Object.values(charges).map(viewOf),

    /** What the secure sheet calls when the tenant answers their bank. */
    async answerCheck(clientSecret, { approved }) {
      const charge = awaitingCheck(clientSecret);
      if (approved) await beginClearing(charge);
      else Object.assign(charge, failedWith('extra_check'));
      await emit('payment', charge.paymentId);
      return { approved };
    },
  };
}

export const findCharge = ({ charges }, paymentId) =>
  charges[paymentId] ?? Object.values(charges).find((charge) => charge.paymentId === paymentId);
