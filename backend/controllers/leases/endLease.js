import { checkEnding } from '@doorsill/domain/leases/term.js';
import { moveEnd } from '../../services/leases/moveEnd.js';

export const endLease = (context, input) =>
  moveEnd(context, input, { check: checkEnding, notice: 'lease_end_set' });
