import autopay from './autopay.js';
import leases from './leases.js';
import outside from './outside.js';
import paying from './paying.js';
import people from './people.js';
import records from './records.js';
import sweeps from './sweeps.js';

/**
 * All that can happen, as `name: { weight, canCrash, run(turn) }`. A turn holds `world`, `processor`, `state`,
 * `dice`, `now`, and a random lease's `book` with its `today` and, if it has had a tenant, a `payer`. `run` acts
 * through the real actions, notes in the book what was asked for, and gives false where it found nothing to do.
 */
export const OPERATIONS = { ...paying, ...autopay, ...leases, ...people, ...records, ...outside, ...sweeps };
