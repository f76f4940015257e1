import { services } from '../launcherLink.js';
import { billingOn } from './localBilling.js';
import { askInStoreSheet } from './StoreSheet.js';

export { StoreSheet } from './StoreSheet.js';

export const createLocalBilling = ({ call }) =>
  billingOn({ store: services.store, call, ask: askInStoreSheet });
