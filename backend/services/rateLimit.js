import { createHash } from 'node:crypto';
import { Refusal } from '@doorsill/domain/refusal.js';

/** Counts one use of `key` as part of `work`, and refuses past `max` uses in any span of `windowMs`. */
export async function spendAllowance(work, { now }, { key, max, windowMs, message }) {
  // A key can hold an email address or a phone number, so only its hash is stored.
  const path = `rateLimits/${createHash('sha256').update(key).digest('hex')}`;
  const usedAt = ((await work.get(path))?.usedAt ?? []).filter((at) => at > now - windowMs);
  if (usedAt.length >= max) throw new Refusal('too_many', message, { retryAt: usedAt[0] + windowMs });
  work.save(path, { usedAt: [...usedAt, now], discardAt: new Date(now + windowMs) });
}
