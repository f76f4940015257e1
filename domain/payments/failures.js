const ANOTHER_METHOD = 'Pay with another method.';

/** Every reason for which a payment fails. A processor's adapter maps its own codes onto these. */
export const FAILURES = {
  declined: {
    reason: 'Your bank declined it.',
    advice: 'Ask your bank why, or pay with another method.',
    isDecline: true,
  },
  insufficient_funds: {
    reason: 'There wasn’t enough money in the account.',
    advice: 'Add money and pay again, or use another method.',
    isDecline: true,
  },
  expired_card: { reason: 'The card has expired.', advice: ANOTHER_METHOD, isDecline: true },
  method_unavailable: { reason: 'That method can’t be charged.', advice: ANOTHER_METHOD, isDecline: true },
  extra_check: {
    reason: 'Your bank’s extra check wasn’t completed.',
    advice: 'Pay again and approve it with your bank, or use another method.',
  },
  account_closed: { reason: 'The account is closed.', advice: ANOTHER_METHOD, revokesMandate: true },
  unauthorized: {
    reason: 'The account’s holder disputed the charge with the bank.',
    advice: 'If that’s a mistake, call your bank. For now, pay with another method.',
    revokesMandate: true,
  },
  payouts_unavailable: {
    reason: 'Your landlord can’t receive payments in Doorsill just now.',
    advice: 'Ask them how to pay.',
  },
  cancelled: {
    reason: 'It was cancelled before any money moved.',
    advice: 'You can pay again whenever you’re ready.',
  },
};

export const failureFor = (code) => FAILURES[code] ?? FAILURES.declined;
