/** A query, because the rules refuse a direct read of an autopay that was never made. */
export const autopaysOf = (uid) => ({ collection: 'autopays', where: [['tenantId', '==', uid]] });

export const autopayQuote = (choice) => ({ action: 'autopay.quote', input: choice });
