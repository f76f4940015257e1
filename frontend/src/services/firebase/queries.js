import { collection, limit, orderBy, query, Timestamp, where } from 'firebase/firestore';

export const toQuery = (db, source) =>
  query(
    collection(db, source.collection),
    ...(source.where ?? []).map((filter) => where(...filter)),
    ...(source.orderBy ?? []).map((order) => orderBy(...order)),
    ...(source.limit ? [limit(source.limit)] : []),
  );

/** Plain JSON, so that it can be mirrored to the device. */
export function toRecord(snapshot) {
  if (!snapshot.exists()) return null;
  const record = { ...snapshot.data({ serverTimestamps: 'estimate' }), id: snapshot.id };
  for (const [field, value] of Object.entries(record)) {
    if (value instanceof Timestamp) record[field] = value.toMillis();
  }
  return record;
}
