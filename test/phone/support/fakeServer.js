// Stands where the Firebase SDK would, so that the phone presets can run the real screens, hooks and stores.
// The browser tests cover the same code against the emulators.
const OPERATORS = {
  '==': (value, wanted) => value === wanted,
  '!=': (value, wanted) => value !== wanted,
  '<': (value, bound) => value !== null && value < bound,
  '<=': (value, bound) => value !== null && value <= bound,
  '>': (value, bound) => value !== null && value > bound,
  '>=': (value, bound) => value !== null && value >= bound,
  in: (value, wanted) => wanted.includes(value),
  'array-contains': (values, wanted) => values?.includes(wanted),
};

const watchers = new Set();

export const server = {
  uid: null,
  /** Path to record. */
  records: {},
  /** Action name to `input => answer`. */
  actions: {},
  put(path, record) {
    server.records[path] = { ...record, id: path.split('/').at(-1) };
    watchers.forEach((notify) => notify());
  },
  reset({ uid, records, actions }) {
    watchers.clear();
    Object.assign(server, { uid, actions, records: {} });
    for (const [path, record] of Object.entries(records)) server.put(path, record);
  },
};

function select({ doc, collection, where = [], orderBy = [], limit }) {
  if (doc) return server.records[doc] ?? null;
  const rows = Object.entries(server.records)
    .filter(([path, { id }]) => path === `${collection}/${id}`)
    .map(([, record]) => record)
    .filter((record) => where.every(([field, operator, value]) => OPERATORS[operator](record[field], value)));
  for (const [field, direction] of [...orderBy].reverse()) {
    rows.sort((a, b) => ((a[field] > b[field]) - (a[field] < b[field])) * (direction === 'desc' ? -1 : 1));
  }
  return rows.slice(0, limit);
}

export const fakeFirebase = {
  login: { watch: (listener) => listener(server.uid), idToken: async () => 'token', signOut: async () => {} },
  watch(source, { onData }) {
    const notify = () => onData({ data: select(source), hasMore: false });
    watchers.add(notify);
    notify();
    return { stop: () => watchers.delete(notify) };
  },
  async totals(source) {
    const rows = select(source);
    const sum = (field) => [field, rows.reduce((total, row) => total + row[field], 0)];
    return { ...Object.fromEntries(source.totals.map(sum)), count: rows.length };
  },
  read: async (doc) => select({ doc }),
  async write(path, fields, { merge, stamp } = {}) {
    server.put(path, {
      ...(merge && server.records[path]),
      ...fields,
      ...(stamp && { [stamp]: Date.now() }),
    });
  },
  async callFunction(_name, { action, input }) {
    try {
      return await server.actions[action](input);
    } catch ({ message, reason, details }) {
      throw Object.assign(new Error(message), { details: { ...details, reason, message } });
    }
  },
  reconnect: async () => {},
};
