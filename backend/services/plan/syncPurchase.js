import { createHash } from 'node:crypto';
import { HOUR } from '@doorsill/domain/durations.js';
import { grantOf } from '@doorsill/domain/plan/entitlement.js';
import { Refusal } from '@doorsill/domain/refusal.js';
import { atomically } from '../atomic.js';
import { shardOf } from '../sweep.js';
import { readEntitlement, saveEntitlement } from './entitlements.js';

// A store's id can be long and can hold a slash.
const recordIdOf = (storeId) => createHash('sha256').update(storeId).digest('hex');

function nextCheckAt({ status, activeUntil }, now) {
  if (status === 'active' && activeUntil > now) return activeUntil;
  return ['active', 'pending'].includes(status) ? now + HOUR : null;
}

/** A purchase stays with its first owner. It can be claimed again only once that account is deleted. */
async function ownerOf(work, boundId, claimantId) {
  if (!(await work.get(`users/${boundId}`))) return claimantId;
  if (claimantId && claimantId !== boundId) {
    throw new Refusal('forbidden', 'This purchase belongs to another Doorsill account. Sign in to that one.');
  }
  return boundId;
}

/** Copies a purchase's present state from the store, and returns what its owner is now granted. */
export function syncPurchase(context, { storeId, buyerId }, claimantId = null) {
  const { db, store, now } = context;
  const id = recordIdOf(storeId);

  return atomically(context, async (work) => {
    const saved = await work.get(`purchases/${id}`);
    const userId = await ownerOf(work, saved?.userId ?? buyerId, claimantId);
    if (!userId) return saved && work.update(`purchases/${id}`, { nextCheckAt: null });

    // The store is asked after our records are read, so that an older answer cannot overwrite a newer one.
    const entitlement = await readEntitlement(work, userId);
    const owned = await work.query(db.collection('purchases').where('userId', '==', userId));
    const { status, propertyLimit, activeUntil, renews } = await store.getPurchase(storeId);

    const sequence = owned.find((other) => other.id === id)?.sequence ?? owned.length + 1;
    const purchase = { storeId, userId, sequence, status, propertyLimit, activeUntil, renews };
    const grant = grantOf([purchase, ...owned.filter((other) => other.id !== id)], now);
    work.save(`purchases/${id}`, {
      ...purchase,
      shard: shardOf(userId),
      nextCheckAt: nextCheckAt(purchase, now),
    });
    saveEntitlement(work, entitlement, grant);
    return grant;
  });
}
