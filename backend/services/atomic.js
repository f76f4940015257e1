import { setTimeout as sleep } from 'node:timers/promises';
import { GrpcStatus } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { readSnapshots, toRecord } from './records.js';

const MAX_ATTEMPTS = 30;
const FOLLOW_UPS_AT_ONCE = 16;
const LOST_A_RACE = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];

function startWork(context) {
  const { db } = context;
  const batch = db.batch();
  const seen = new Map();
  const written = new Set();
  const followUps = [];

  function remember(snapshot) {
    if (!seen.has(snapshot.ref.path)) seen.set(snapshot.ref.path, snapshot);
    return toRecord(snapshot);
  }

  /** The first write to a document that was read carries the condition that it has not changed since. */
  function claim(path) {
    const lastUpdateTime = !written.has(path) && seen.get(path)?.updateTime;
    written.add(path);
    return { ref: db.doc(path), condition: lastUpdateTime ? [{ lastUpdateTime }] : [] };
  }

  const work = {
    getAll: async (paths) => (await readSnapshots(context, paths)).map(remember),
    get: async (path) => (await work.getAll([path]))[0],
    query: async (query) => (await query.get()).docs.map(remember),
    create(path, data) {
      const { ref } = claim(path);
      const record = { ...data, id: ref.id };
      batch.create(ref, record);
      return record;
    },
    update(path, fields) {
      const { ref, condition } = claim(path);
      batch.update(ref, fields, ...condition);
    },
    /** Updates a document that this work has read, or creates it if it was not there. */
    save: (path, fields) =>
      (seen.get(path).exists || written.has(path) ? work.update : work.create)(path, fields),
    delete(path) {
      const { ref, condition } = claim(path);
      batch.delete(ref, ...condition);
    },
    /** Makes the commit depend on a document that it has read. Others do not see this as a change. */
    hold: (path) => work.update(path, { id: seen.get(path).id }),
    /** Runs once the writes have landed. Its failure is logged and undoes nothing. */
    afterCommit: (followUp) => followUps.push(followUp),
  };

  return { work, followUps, commit: () => written.size > 0 && batch.commit() };
}

/**
 * Runs `decide(work)` and commits its writes together, provided that no document which it both read and
 * wrote has changed meanwhile. Otherwise it decides again, so `decide` must have no other effects.
 * Reads do not see the work's own writes. No locks are taken, so a slow caller never holds up another.
 */
export async function atomically(context, decide) {
  for (let attempt = 1; ; attempt += 1) {
    const { work, followUps, commit } = startWork(context);
    const result = await decide(work);
    try {
      await commit();
    } catch (error) {
      if (!LOST_A_RACE.includes(error.code) || attempt === MAX_ATTEMPTS) throw error;
      await sleep(Math.random() * 15 * attempt);
      continue;
    }
    const follow = (followUp) => Promise.resolve().then(followUp).catch(context.log.error);
    await pMap(followUps, follow, { concurrency: FOLLOW_UPS_AT_ONCE });
    return result;
  }
}
