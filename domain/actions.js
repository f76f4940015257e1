/** Areas share a few callables, because each deployed function has a cold start of its own. */
export const CALLABLES = {
  account: ['account', 'notices'],
  money: ['payments', 'methods', 'payouts', 'autopay', 'ledger'],
  rentals: ['properties', 'leases', 'invites', 'plan', 'statements', 'documents', 'repairs', 'messages'],
};

/** The callable that serves an action such as `payments.preview`. */
export function callableFor(action) {
  const [area] = action.split('.');
  return Object.keys(CALLABLES).find((name) => CALLABLES[name].includes(area));
}
