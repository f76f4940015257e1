import { readBank } from './entry.js';
import { createSessions } from './sessions.js';

/** Landlords' payout accounts. They start ready, so that a new landlord can be paid at once. */
export function createPayouts({ state, emit }) {
  const accounts = (state.payoutAccounts ??= {});
  const sessions = createSessions((state.payoutSessions ??= {}));

  function accountOf(landlordId) {
    const id = `acct_${landlordId}`;
    return (accounts[id] ??= { id, landlordId, status: 'ready' });
  }

  async function setPayoutStatus(landlordId, status) {
    accountOf(landlordId).status = status;
    await emit('payoutAccount', landlordId);
    return { status };
  }

  return {
    async openPayoutAccount(landlordId) {
      const { id, status } = accountOf(landlordId);
      return { id, status };
    },
    startPayoutSetup: async (accountId) => sessions.open(accountId),
    async enterPayoutDetails(clientSecret, fields) {
      const { landlordId, behaviour } = sessions.spend(clientSecret, (id) => ({
        ...accounts[id],
        ...readBank(fields),
      }));
      return setPayoutStatus(landlordId, behaviour.needsVerifying ? 'in_review' : 'ready');
    },
    setPayoutStatus,
  };
}
