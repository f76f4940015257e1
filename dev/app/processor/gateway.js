/** The local PaymentGateway. `present(request)` shows the secure sheet and gives its result, or null if closed. */
export const createGateway = ({ call }, present) => ({
  previewFee: (amountCents, method, { leaseId, invoiceId }) =>
    call('payments.preview', { leaseId, invoiceId, amountCents, methodId: method?.id }),

  confirm: (previewId) => call('payments.confirm', { previewId }),

  listMethods: () => call('methods.list'),

  async addMethod(kind = 'bank') {
    const saved = await present({ form: kind, ...(await call('methods.startSetup')) });
    return saved && call('methods.save', { processorMethodId: saved.id });
  },

  async verifyMethod({ id, processorMethodId }) {
    const setup = await call('methods.resumeSetup', { methodId: id });
    return Boolean(await present({ form: 'deposit', methodId: processorMethodId, ...setup }));
  },

  completeAction: async (nextAction) => Boolean(await present({ form: 'check', ...nextAction })),

  setUpPayouts: async () =>
    Boolean(await present({ form: 'payouts', ...(await call('payouts.startSetup')) })),
});
