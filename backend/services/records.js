/** A snapshot's data with its id, or null where there is no such document. */
export const toRecord = (snapshot) => (snapshot.exists ? { ...snapshot.data(), id: snapshot.id } : null);

export const readSnapshots = async ({ db }, paths) =>
  paths.length > 0 ? db.getAll(...paths.map((path) => db.doc(path))) : [];

/** Reads several documents in one round trip. */
export const readRecords = async (context, paths) => (await readSnapshots(context, paths)).map(toRecord);

export const readRecord = async (context, path) => (await readRecords(context, [path]))[0];

export const queryRecords = async (query) => (await query.get()).docs.map(toRecord);
