import { SIGNED_IN } from '../support/actors.js';

const ownDevice = { allow: SIGNED_IN, input: (_scene, { uid }) => ({ token: `phone-of-${uid}` }) };

export default {
  'notices.registerDevice': ownDevice,
  'notices.unregisterDevice': ownDevice,
  'notices.unregisterAllDevices': { allow: SIGNED_IN, input: () => ({}) },
  'notices.remind': {
    allow: ['landlord'],
    async input({ world, leaseId }) {
      await world.services.clock.stopAt('2027-02-03T15:00:00Z');
      return { leaseId };
    },
  },
  'notices.remindersSent': { allow: ['landlord'], input: ({ leaseId }) => ({ leaseId }) },
};
