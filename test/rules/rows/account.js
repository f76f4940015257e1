import { SIGNED_IN } from '../support/actors.js';

export default {
  'account.create': { allow: SIGNED_IN, input: () => ({ displayName: 'Sam Lee', role: 'landlord' }) },
  'account.becomeLandlord': { allow: SIGNED_IN },
};
