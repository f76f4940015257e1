/** Why autopay went off, as a sentence for its tenant. Each takes the label of its method. */
export const STOP_REASONS = {
  tenant: () => 'You turned it off.',
  method_removed: (method) => `${method} was removed.`,
  card_expired: (method) => `${method} has expired.`,
  mandate_revoked: (method) => `Your bank no longer allows charges to ${method}.`,
  lease_ended: () => 'Your lease has ended.',
};

/** Whether trouble with its method turned autopay off, which a tenant who relies on it needs to notice. */
export const stoppedByItself = (autopay) =>
  ['method_removed', 'card_expired', 'mandate_revoked'].includes(autopay?.stopReason);
