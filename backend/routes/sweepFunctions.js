import { MINUTE } from '@doorsill/domain/durations.js';
import { onSchedule } from 'firebase-functions/scheduler';
import { SHARD_COUNT } from '../services/sweep.js';

const OPTIONS = { schedule: '0 * * * *', timeZone: 'UTC', timeoutSeconds: 1800, memory: '512MiB' };
const BUDGET = 28 * MINUTE;

/**
 * The scheduled functions `sweep`, `sweep2` and so on, which run side by side on a share of the records each.
 * The build fixes their number, because the Firebase CLI lists the functions before it loads their environment.
 */
export function sweepFunctions(backend, setting = process.env.DOORSILL_SWEEP_PARTS) {
  const parts = Number(setting || 1);
  if (!Number.isInteger(parts) || parts < 1 || parts > SHARD_COUNT) {
    throw new Error(`The setting DOORSILL_SWEEP_PARTS must be a whole number from 1 to ${SHARD_COUNT}.`);
  }

  async function sweep(part) {
    const report = await backend.sweep({ part, parts, budgetMs: BUDGET });
    if (report.finished) backend.log.info('The sweep finished.', report);
    else backend.log.warn('The sweep ran out of time. Raise DOORSILL_SWEEP_PARTS.', report);
  }

  return Array.from({ length: parts }, (_, part) => [
    part === 0 ? 'sweep' : `sweep${part + 1}`,
    onSchedule(OPTIONS, () => sweep(part)),
  ]);
}
