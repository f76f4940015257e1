import { createHash } from 'node:crypto';
import pMap from 'p-map';
import { toRecord } from './records.js';

const PAGE_SIZE = 200;
const RECORDS_AT_ONCE = 16;

/** Fits Firestore's limit of 30 values in an `in` filter, and divides evenly in many ways. */
const SHARDS = Array.from({ length: 24 }, (_, shard) => shard);

/** Every swept record stores `shard`. A landlord's records share one, so their tasks keep their order. */
export const shardOf = (ownerId) =>
  createHash('sha256').update(ownerId).digest().readUInt32BE() % SHARDS.length;

async function* duePages({ db, now }, { collection, dueField }, shards) {
  const first = db
    .collection(collection)
    .where('shard', 'in', shards)
    .where(dueField, '<=', now)
    .orderBy(dueField)
    .limit(PAGE_SIZE);

  for (let query = first; query;) {
    const { docs } = await query.get();
    yield docs.map(toRecord);
    query = docs.length === PAGE_SIZE && first.startAfter(docs.at(-1));
  }
}

/**
 * Runs each task, `{ collection, dueField, run(context, record) }`, on the records whose `dueField` has come.
 * `run` reads the record again and moves or clears that field in the same write as its effect. So a sweep
 * that is repeated, or cut off at `budgetMs`, loses nothing. `part` of `parts` takes one share of the records.
 */
export async function runSweep(context, tasks, { part = 0, parts = 1, budgetMs = Infinity } = {}) {
  const shards = SHARDS.filter((shard) => shard % parts === part);
  const stopAt = performance.now() + budgetMs;
  const report = { handled: {}, failed: 0, finished: false };

  for (const [name, task] of Object.entries(tasks)) {
    report.handled[name] = 0;
    const handle = async (record) => {
      try {
        await task.run(context, record);
        report.handled[name] += 1;
      } catch (error) {
        report.failed += 1;
        context.log.error(`The sweep's ${name} task failed on ${record.id}`, error);
      }
    };
    for await (const page of duePages(context, task, shards)) {
      await pMap(page, handle, { concurrency: RECORDS_AT_ONCE });
      if (page.length > 0 && performance.now() >= stopAt) return report;
    }
  }
  return { ...report, finished: true };
}
