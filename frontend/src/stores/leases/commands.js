import { call } from '../../services/api';

/** The schema reads a contact from text, so the server is sent the address and not what was made of it. */
const withAddress = ({ contact, ...input }) => ({ ...input, contact: contact?.address ?? null });

export const createLease = (input) => call('leases.create', withAddress(input));
export const changeRent = (input) => call('leases.changeRent', input);
export const extendLease = (input) => call('leases.extend', input);
export const endLease = (input) => call('leases.end', input);
export const cancelLease = (leaseId) => call('leases.cancel', { leaseId });
export const voidInvoice = (input) => call('leases.voidInvoice', input);
export const setLateFee = (input) => call('leases.setLateFee', input);
export const waiveLateFee = (input) => call('leases.waiveLateFee', input);

export const previewInvite = (code) => call('invites.preview', { code });
export const acceptInvite = (code) => call('invites.accept', { code });
export const resendInvite = (input) => call('invites.resend', withAddress(input));
export const revokeInvite = (inviteId) => call('invites.revoke', { inviteId });
