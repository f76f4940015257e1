import { gatherStatement } from '@doorsill/domain/statements/gather.js';
import { expect } from 'vitest';

export const statementOf = (landlord, period) =>
  gatherStatement({ period }, (input) => landlord.call('statements.lines', input));

export const refusedAt = (field) => ({
  reason: 'invalid',
  details: { fields: { [field]: expect.any(String) } },
});
