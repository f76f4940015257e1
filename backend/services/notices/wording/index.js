import account from './account.js';
import autopay from './autopay.js';
import documents from './documents.js';
import leases from './leases.js';
import ledger from './ledger.js';
import messages from './messages.js';
import paymentRules from './paymentRules.js';
import payments from './payments.js';
import reminders from './reminders.js';
import repairs from './repairs.js';
import roommates from './roommates.js';

/**
 * Every kind of notice, as `facts => { topic, role, title, body, link: { screen, params }, urgent }`.
 * `topic` is what the user's preferences switch. An `urgent` notice goes out whatever they say.
 * It may add a `tone` for its icon, and for its email an `actionLabel` and a list of `items`.
 */
export const WORDING = {
  ...account,
  ...autopay,
  ...documents,
  ...leases,
  ...ledger,
  ...messages,
  ...paymentRules,
  ...payments,
  ...reminders,
  ...repairs,
  ...roommates,
};
