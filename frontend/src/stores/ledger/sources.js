/** For the landlord, who cannot read a payment's own record. */
export const paymentBehind = (entryId) => ({ action: 'ledger.payment', input: { entryId } });

/** An entry's id is its lease's id and its place in that ledger. */
export const leaseIdOf = (entryId) => entryId.replace(/_\d+$/, '');
