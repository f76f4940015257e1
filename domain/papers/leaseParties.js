import { nameOf, otherSideOf } from '../messages/people.js';
import { placeOf } from '../words.js';

export const rentalParty = (lease) => ({
  label: 'Rental',
  share: 2,
  lines: [placeOf(lease), lease.addressText],
});

export const landlordParty = (label, lease) => ({ label, lines: [nameOf(lease, lease.landlordId)] });

export const tenantsParty = (label, lease) => ({ label, lines: [otherSideOf(lease, lease.landlordId)] });
