import account from '../screens/account/routes';
import autopay from '../screens/autopay/routes';
import documents from '../screens/documents/routes';
import history from '../screens/history/routes';
import landlord from '../screens/landlord/routes';
import leases from '../screens/leases/routes';
import ledger from '../screens/ledger/routes';
import messages from '../screens/messages/routes';
import notices from '../screens/notices/routes';
import payments from '../screens/payments/routes';
import plan from '../screens/plan/routes';
import properties from '../screens/properties/routes';
import repairs from '../screens/repairs/routes';

/**
 * Every screen above the tabs, as `Name: { path, phases }`. `phases` are those of the session in which it
 * exists, by default only `signedIn`. The first screen of a phase is where that phase begins.
 */
export const ROUTES = Object.assign(
  {},
  account,
  autopay,
  documents,
  history,
  landlord,
  leases,
  ledger,
  messages,
  notices,
  payments,
  plan,
  properties,
  repairs,
);

export const routesFor = (phase) =>
  Object.keys(ROUTES).filter((name) => (ROUTES[name].phases ?? ['signedIn']).includes(phase));
