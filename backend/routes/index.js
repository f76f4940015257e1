import account from './areas/account.js';
import autopay from './areas/autopay.js';
import documents from './areas/documents.js';
import invites from './areas/invites.js';
import leases from './areas/leases.js';
import ledger from './areas/ledger.js';
import messages from './areas/messages.js';
import methods from './areas/methods.js';
import notices from './areas/notices.js';
import payments from './areas/payments.js';
import payouts from './areas/payouts.js';
import plan from './areas/plan.js';
import properties from './areas/properties.js';
import repairs from './areas/repairs.js';
import statements from './areas/statements.js';

// The sweep keeps this order: bill, learn what became of money in flight, charge, and only then remind.
const AREAS = {
  ledger,
  payments,
  autopay,
  leases,
  invites,
  plan,
  account,
  notices,
  methods,
  payouts,
  properties,
  statements,
  documents,
  repairs,
  messages,
};

const merged = (part) => Object.assign({}, ...Object.values(AREAS).map((area) => area[part]));

/** `area.name` to `{ input, run, access }`. */
export const ACTIONS = new Map(
  Object.entries(AREAS).flatMap(([area, { actions }]) =>
    Object.entries(actions).map(([name, action]) => [`${area}.${name}`, action]),
  ),
);

/** Function name to `(context, { body, headers })`. */
export const WEBHOOKS = merged('webhooks');

/** Function name to `{ on: 'create' | 'update', document, run(context, { params, before, after }) }`. */
export const TRIGGERS = merged('triggers');

/** Name to a task, as `runSweep` describes it. */
export const SWEEP_TASKS = merged('sweep');
