import { grantOf } from '@doorsill/domain/plan/entitlement.js';
import { Refusal } from '@doorsill/domain/refusal.js';

/** `Billing` on the local store. `ask({ purpose, plan })` shows its sheet and resolves to whether the user agreed. */
export function billingOn({ store, call, ask }) {
  const redeem = (receipt) => call('plan.redeem', { receipt });

  async function getPlan() {
    try {
      return await store.plan();
    } catch {
      throw new Refusal('no_reply', 'We can’t reach the store. Check your connection and try again.');
    }
  }

  return {
    getPlan,
    async purchase({ userId }) {
      const agreed = await ask({ purpose: 'subscribe', plan: await getPlan() });
      const { outcome, receipt } = agreed ? await store.buy(userId) : { outcome: 'cancelled' };
      const entitlement = receipt && (await redeem(receipt));
      if (outcome !== 'active') throw new Refusal(outcome, 'The store has not completed the purchase.');
      return entitlement;
    },
    async restore({ userId }) {
      let entitlement = grantOf([], 0);
      for (const { receipt } of await store.purchasesOf(userId)) entitlement = await redeem(receipt);
      return entitlement;
    },
    async manage({ userId }) {
      const { storeId, renews } = (await store.purchasesOf(userId)).at(-1);
      const purpose = renews ? 'cancel' : 'resume';
      if (await ask({ purpose, plan: await getPlan() })) await store.change(storeId, purpose);
    },
  };
}
