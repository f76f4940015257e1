import { placeOf } from '@doorsill/domain/words.js';

const aboutLease = (lease, role, title, body) => ({
  topic: 'lease',
  role,
  title,
  body,
  link: { screen: 'Lease', params: { leaseId: lease.id } },
  urgent: false,
});

export default {
  invite_accepted: ({ lease, tenantName }) =>
    aboutLease(lease, 'landlord', 'Invite accepted', `${tenantName} joined ${placeOf(lease)}.`),
};
