import { create } from 'zustand';
import { lightTap } from '../../services/haptics';
import { paymentGateway } from '../../services/paymentGateway';
import { isDefinite } from '../../utils/errors';
import { accountStore } from '../savedStore';
import { refreshPayment } from './commands';

/**
 * By lease, the confirm whose outcome the tenant has not seen yet: `{ id, totalCents, outcome, payment }`.
 * `outcome` is `unknown`, `arrived` (with its `payment`) or `lost`, which the server has made final.
 */
export const attemptsStore = accountStore('paymentAttempts', {});

/** By payment id, what this run of the app is doing about it: `sending`, `checking` or `stalled`. */
export const activityStore = create(() => ({}));

export const forgetAttempt = (leaseId) => attemptsStore.setState({ [leaseId]: null });

function conclude(leaseId, id, payment) {
  const attempt = attemptsStore.getState()[leaseId];
  // An answer can come after its user has signed out.
  if (attempt?.id !== id) return;
  attemptsStore.setState({ [leaseId]: { ...attempt, payment, outcome: payment ? 'arrived' : 'lost' } });
}

/** Confirms once, and gives the payment, or null with no reply. It throws only where nothing was charged. */
export async function confirmPayment({ id, leaseId, totalCents }) {
  let wasSent = false;
  activityStore.setState({ [id]: 'sending' });
  try {
    // On disk first, so that an app that is killed now knows what to ask about.
    await attemptsStore.setState({ [leaseId]: { id, totalCents, outcome: 'unknown', payment: null } });
    wasSent = true;
    const payment = await paymentGateway.confirm(id);
    if (payment.status !== 'failed') lightTap();
    conclude(leaseId, id, payment);
    return payment;
  } catch (error) {
    if (wasSent && !isDefinite(error)) return null;
    await forgetAttempt(leaseId);
    throw error;
  } finally {
    activityStore.setState({ [id]: null });
  }
}

/** Reads what became of an attempt. It never confirms again. */
export async function checkAttempt(leaseId, id) {
  if (['sending', 'checking'].includes(activityStore.getState()[id])) return;
  activityStore.setState({ [id]: 'checking' });
  try {
    conclude(leaseId, id, await refreshPayment(id));
    activityStore.setState({ [id]: null });
  } catch {
    activityStore.setState({ [id]: 'stalled' });
  }
}
