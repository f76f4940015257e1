import { monthOf } from '@doorsill/domain/calendar/dates.js';
import { dateAt } from '@doorsill/domain/calendar/format.js';
import { readBank, readCard, refuseFields } from './entry.js';
import { createSessions, newId } from './sessions.js';
import { TEST_DEPOSIT_CODE } from './testNumbers.js';

/** A card is good until its last month has ended everywhere. */
export const cardMonthAt = (moment) => monthOf(dateAt(moment, 'Etc/GMT+12'));

/** Customers and their saved methods. */
export function createVault({ state, clock, emit }) {
  const methods = (state.methods ??= {});
  const sessions = createSessions((state.methodSessions ??= {}));

  const keep = (clientSecret, read) =>
    sessions.spend(clientSecret, (customerId) => {
      const entry = read();
      const id = newId('pm');
      methods[id] = {
        ...entry,
        id,
        customerId,
        status: entry.behaviour.needsVerifying ? 'unverified' : 'ready',
      };
      return { id, label: entry.label };
    });

  return {
    openCustomer: async (userId) => ({ id: `cus_${userId}` }),
    async removeCustomer(customerId) {
      for (const method of Object.values(methods))
        if (method.customerId === customerId) delete methods[method.id];
    },
    startMethodSetup: async (customerId) => sessions.open(customerId),
    async getMethod(id) {
      if (!Object.hasOwn(methods, id)) return null;
      const { behaviour, ...method } = methods[id];
      return method;
    },
    async removeMethod(id) {
      delete methods[id];
    },

    // What the secure sheet calls.
    enterCard: async (clientSecret, fields) =>
      keep(clientSecret, () => readCard(fields, cardMonthAt(clock.now()))),
    enterBank: async (clientSecret, fields) => keep(clientSecret, () => readBank(fields)),
    async enterDepositCode(clientSecret, { methodId, code = '' }) {
      sessions.spend(clientSecret, (customerId) => {
        const isRight =
          methods[methodId]?.customerId === customerId && code.trim().toUpperCase() === TEST_DEPOSIT_CODE;
        refuseFields({ code: !isRight && 'That code doesn’t match the deposit.' });
      });
      methods[methodId].status = 'ready';
      await emit('method', methodId);
      return { id: methodId, label: methods[methodId].label };
    },
  };
}
