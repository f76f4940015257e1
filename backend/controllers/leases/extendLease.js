import { checkExtension } from '@doorsill/domain/leases/term.js';
import { moveEnd } from '../../services/leases/moveEnd.js';

export const extendLease = (context, input) =>
  moveEnd(context, input, { check: checkExtension, notice: 'lease_extended' });
