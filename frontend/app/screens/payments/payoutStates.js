/** Each state of a payout account in a landlord's words. `action` opens the processor's sheet. */
export const PAYOUT_STATES = {
  not_started: {
    chip: { label: 'Not set up', tone: 'waiting', icon: 'time' },
    title: 'Set up payouts to get paid',
    message: 'Tenants can’t pay in Doorsill until you’ve said which bank account their rent goes to.',
    action: { label: 'Set up payouts' },
  },
  in_review: {
    chip: { label: 'In review', tone: 'underWay', icon: 'sync' },
    title: 'Your details are being checked',
    message:
      'Tenants can pay as soon as the payment processor has approved them. We’ll tell you when it has.',
    action: { label: 'Change your details', kind: 'outline' },
  },
  restricted: {
    chip: { label: 'Paused', tone: 'bad', icon: 'alert-circle' },
    title: 'Your payouts are paused',
    message: 'Tenants can’t pay in Doorsill until you update your details with the payment processor.',
    action: { label: 'Update your details' },
  },
  ready: {
    chip: { label: 'Ready', tone: 'good', icon: 'checkmark-circle' },
    title: 'You’re ready to be paid',
    message: 'Rent goes to your bank account once each payment has cleared.',
    action: { label: 'Change bank account', kind: 'outline' },
  },
};
