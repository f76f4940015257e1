// All but the tenant's home. This is one chunk, which loads after the first paint.
import account from './account';
import autopay from './autopay';
import documents from './documents';
import history from './history';
import landlord from './landlord';
import leases from './leases';
import ledger from './ledger';
import messages from './messages';
import notices from './notices';
import payments from './payments';
import plan from './plan';
import properties from './properties';
import repairs from './repairs';

const AREAS = [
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
];

export const SCREENS = Object.assign({}, ...AREAS.map((area) => area.screens));

/** Hooks that run for as long as someone is signed in, whichever screen is open. */
const BACKGROUND_HOOKS = AREAS.flatMap((area) => area.background ?? []);

function Running({ useWork }) {
  useWork();
  return null;
}

export const BackgroundWork = () =>
  BACKGROUND_HOOKS.map((useWork, index) => <Running key={index} useWork={useWork} />);
