import { randomInt } from 'node:crypto';

// No 0, 1, I, L or O, which are mistaken for each other, and no U, which keeps rude words out.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';

const group = () => Array.from({ length: 4 }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

/** A number that is already taken fails the commit, and the work then draws another. */
export function claimConfirmationNumber(work, paymentId) {
  return work.create(`confirmationNumbers/DS-${group()}-${group()}`, { paymentId }).id;
}
