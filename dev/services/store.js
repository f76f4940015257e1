import { createHmac, randomUUID } from 'node:crypto';
import { DAY } from '@doorsill/domain/durations.js';

const PLAN = { title: 'Doorsill Plus', priceText: '$9.99', period: 'month', propertyLimit: 100 };
const PERIOD = 30 * DAY;

const identityOf = (purchase) => (purchase ? { storeId: purchase.storeId, buyerId: purchase.buyerId } : null);

/** An app store that sells the one plan. It renews by the clock and tells our webhook of what `change` does. */
export function createLocalStore({ state, clock, callWebhook }) {
  const purchases = (state.purchases ??= []);
  state.secret ??= randomUUID();
  state.nextOutcome ??= 'active';

  const sign = (body) => createHmac('sha256', state.secret).update(body).digest('hex');
  const paidFrom = (moment) => ({ status: 'active', activeUntil: moment + PERIOD, renews: true });

  const CHANGES = {
    approve: () => paidFrom(clock.now()),
    decline: () => ({ status: 'declined' }),
    cancel: () => ({ renews: false }),
    resume: () => ({ renews: true }),
    lapse: () => ({ status: 'lapsed', activeUntil: clock.now(), renews: false }),
    renew: ({ activeUntil }) => paidFrom(Math.max(activeUntil, clock.now())),
  };

  function upToDate(purchase) {
    while (purchase.status === 'active' && purchase.activeUntil <= clock.now()) {
      Object.assign(purchase, purchase.renews ? paidFrom(purchase.activeUntil) : { status: 'lapsed' });
    }
    return purchase;
  }

  const find = (field, value) => purchases.find((purchase) => purchase[field] === value);

  return {
    verifyReceipt: (receipt) => identityOf(find('receipt', receipt)),
    readNotification: ({ body, headers }) =>
      headers['store-signature'] === sign(body) ? identityOf(JSON.parse(body)) : null,
    getPurchase(storeId) {
      const { status, activeUntil, renews } = upToDate(find('storeId', storeId));
      return { status, activeUntil, renews, propertyLimit: PLAN.propertyLimit };
    },

    // What a phone asks of its store.
    plan: () => PLAN,
    purchasesOf: (buyerId) => purchases.filter((purchase) => purchase.buyerId === buyerId),
    /** Gives the `outcome`, and a `receipt` and `storeId` unless that is `cancelled` or `failed`. */
    buy(buyerId) {
      const outcome = state.nextOutcome;
      state.nextOutcome = 'active';
      if (['cancelled', 'failed'].includes(outcome)) return { outcome };

      const issued = { storeId: `sub/${randomUUID()}`, receipt: randomUUID() };
      const waiting = { status: 'pending', activeUntil: null, renews: false };
      purchases.push({ ...issued, buyerId, ...(outcome === 'pending' ? waiting : paidFrom(clock.now())) });
      return { ...issued, outcome };
    },

    // For the control panel and tests.
    overview: () => ({ nextOutcome: state.nextOutcome, purchases: purchases.map(upToDate) }),
    setNextOutcome: (outcome) => void (state.nextOutcome = outcome),
    /** Returns the notification, which it has sent unless `notify` is false. */
    async change(storeId, what, { notify = true } = {}) {
      const purchase = upToDate(find('storeId', storeId));
      Object.assign(purchase, CHANGES[what](purchase));
      const body = JSON.stringify(identityOf(purchase));
      const notification = { body, headers: { 'store-signature': sign(body) } };
      if (notify) await callWebhook('storeWebhook', notification);
      return notification;
    },
  };
}
