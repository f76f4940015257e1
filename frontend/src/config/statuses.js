const look = (label, tone, icon) => ({ label, tone, icon });

/** How each stored status is shown: `<Chip {...STATUSES.payment[status]} />`. */
export const STATUSES = {
  payment: {
    pending: look('Pending', 'waiting', 'time'),
    processing: look('Processing', 'underWay', 'sync'),
    succeeded: look('Succeeded', 'good', 'checkmark-circle'),
    failed: look('Failed', 'bad', 'alert-circle'),
    refunded: look('Refunded', 'soft', 'arrow-undo'),
    returned: look('Returned', 'bad', 'alert-circle'),
    reversed: look('Reversed', 'bad', 'close-circle'),
  },
  invoice: {
    open: look('Open', 'waiting', 'time'),
    partially_paid: look('Partly paid', 'underWay', 'pie-chart'),
    paid: look('Paid', 'good', 'checkmark-circle'),
    void: look('Void', 'soft', 'ban'),
  },
  invite: {
    pending: look('Invited', 'waiting', 'mail'),
    accepted: look('Accepted', 'good', 'checkmark-circle'),
    revoked: look('Revoked', 'soft', 'ban'),
    expired: look('Expired', 'bad', 'time'),
  },
  lease: {
    active: look('Active', 'good', 'checkmark-circle'),
    ended: look('Ended', 'soft', 'flag'),
  },
  request: {
    submitted: look('Submitted', 'waiting', 'time'),
    acknowledged: look('Acknowledged', 'brand', 'eye'),
    in_progress: look('In progress', 'underWay', 'construct'),
    resolved: look('Resolved', 'good', 'checkmark-circle'),
  },
};

export function paymentLook({ status, reversal, failure }) {
  if (reversal) return STATUSES.payment.reversed;
  return STATUSES.payment[failure?.returned ? 'returned' : status];
}
