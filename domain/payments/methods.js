import { daysBetween, monthOf } from '../calendar/dates.js';
import { formatDate } from '../calendar/format.js';

export const MAX_METHODS = 12;

// By the next rent, a decline says little about a method.
const DAYS_DECLINE_COUNTS = 14;

export const METHOD_PROBLEMS = {
  expired: {
    label: 'Expired',
    advice: 'This card has expired. Add its replacement or choose another method.',
  },
  unverified: { label: 'Needs verifying', advice: 'Verify this bank account before you pay with it.' },
  blocked: { label: 'Can’t be charged', advice: 'Your bank no longer allows this method. Choose another.' },
};

/** Why a saved method cannot be charged on `date`, or null. A card is good to the end of its last month. */
export function methodProblem({ status, expiresMonth }, date) {
  if (expiresMonth && expiresMonth < monthOf(date)) return 'expired';
  return status === 'ready' ? null : status;
}

/** The first of `preferredIds` that can be charged, or else any method that can. */
export function preferredMethod(methods, preferredIds, date) {
  const usable = methods.filter((method) => !methodProblem(method, date));
  const preferred = preferredIds.map((id) => usable.find((method) => method.id === id)).find(Boolean);
  return preferred ?? usable[0] ?? null;
}

/** "Declined Feb 3" for a method whose latest payment has just failed, or null. It can still be chosen. */
export const recentDecline = ({ declinedOn }, date) =>
  declinedOn && daysBetween(declinedOn, date) <= DAYS_DECLINE_COUNTS
    ? `Declined ${formatDate(declinedOn)}`
    : null;

/** The method to offer first. One that has just failed is offered only where there is no other. */
export function suggestedMethod(methods, preferredIds, date) {
  const sound = methods.filter((method) => !recentDecline(method, date));
  return preferredMethod(sound, preferredIds, date) ?? preferredMethod(methods, preferredIds, date);
}
