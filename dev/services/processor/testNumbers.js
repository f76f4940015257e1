// Any other valid number behaves like the first of its kind.
export const TEST_ROUTING_NUMBER = '110000000';
export const TEST_DEPOSIT_CODE = 'DS11AA';

export const TEST_CARDS = {
  card: { number: '4242424242424242', title: 'Pays' },
  debitCard: { number: '4000056655665556', title: 'Debit', funding: 'debit' },
  declinedCard: { number: '4000000000000002', title: 'Declined', declines: 'declined' },
  emptyCard: { number: '4000000000009995', title: 'No funds', declines: 'insufficient_funds' },
  checkedCard: { number: '4000002500003155', title: 'Extra check', needsCheck: true },
};

export const TEST_BANKS = {
  bank: { number: '000123456789', title: 'Pays' },
  emptyBank: { number: '000222222227', title: 'Fails later', failsLater: 'insufficient_funds' },
  returningBank: { number: '000555555559', title: 'Returned', returnsLater: 'unauthorized' },
  unverifiedBank: { number: '000333333335', title: 'Needs verifying', needsVerifying: true },
};
