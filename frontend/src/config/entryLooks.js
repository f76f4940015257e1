/** The icon of each type of ledger entry. */
export const ENTRY_LOOKS = {
  charge: { icon: 'receipt-outline', tone: 'brand' },
  payment: { icon: 'checkmark-circle-outline', tone: 'good' },
  credit: { icon: 'pricetag-outline', tone: 'good' },
  void: { icon: 'ban-outline', tone: 'soft' },
  return: { icon: 'alert-circle-outline', tone: 'bad' },
  refund: { icon: 'arrow-undo-outline', tone: 'waiting' },
  reversal: { icon: 'close-circle-outline', tone: 'bad' },
  deposit_moved: { icon: 'lock-closed-outline', tone: 'brand' },
  deposit_applied: { icon: 'lock-open-outline', tone: 'good' },
  deposit_returned: { icon: 'key-outline', tone: 'brand' },
};
