export default {
  NewLease: { path: 'property/:propertyId/unit/:unitId/new-lease' },
  Lease: { path: 'leases/:leaseId' },
  Ledger: { path: 'leases/:leaseId/ledger' },
  ChangeRent: { path: 'leases/:leaseId/rent' },
  ExtendLease: { path: 'leases/:leaseId/extend' },
  EndLease: { path: 'leases/:leaseId/end' },
  VoidInvoice: { path: 'leases/:leaseId/void' },
  ResendInvite: { path: 'invites/:inviteId/resend' },
  Invite: { path: 'invite/:code', phases: ['signedOut', 'secondFactor', 'noProfile', 'signedIn'] },
  JoinLease: { path: 'join', phases: ['signedOut', 'signedIn'] },
};
