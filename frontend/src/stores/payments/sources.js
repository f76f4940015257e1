export const paymentById = (paymentId) => ({ doc: `payments/${paymentId}` });

export const methodsOf = (uid) => ({ collection: 'paymentMethods', where: [['userId', '==', uid]] });

export const payoutAccountOf = (uid) => ({ doc: `payoutAccounts/${uid}` });

/** Asks the processor, and so makes the record for a landlord who has none yet. */
export const freshPayoutAccount = { action: 'payouts.refresh' };

export const enabledAutopaysOf = (uid) => ({
  collection: 'autopays',
  where: [
    ['tenantId', '==', uid],
    ['enabled', '==', true],
  ],
});
