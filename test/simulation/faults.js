class Crash extends Error {}

export const isInjected = (error) => error instanceof Crash || error?.message === 'The processor timed out.';

export const CRASH_POINTS = [
  'before a commit',
  'after a commit',
  'before the processor',
  'after the processor',
];

/** Gives `crashingAt(point, task)`, during which all server work that reaches that point stops there. */
export function wireCrashes({ db, services: { processor } }, onCrash) {
  let armed = null;
  function pass(point) {
    if (point !== armed) return;
    onCrash(point);
    throw new Crash(point);
  }
  const guarded = (name, step) => async (input) => {
    pass(`before ${name}`);
    const result = await step(input);
    pass(`after ${name}`);
    return result;
  };

  const openBatch = db.batch.bind(db);
  db.batch = () => {
    const batch = openBatch();
    return Object.assign(batch, { commit: guarded('a commit', batch.commit.bind(batch)) });
  };
  for (const call of ['charge', 'getCharge', 'cancelCharge'])
    processor[call] = guarded('the processor', processor[call]);

  return (point, task) => {
    armed = point;
    return task().finally(() => (armed = null));
  };
}

/** Bugs to plant on purpose, to show that the invariants notice. Each gives methods to replace on the processor. */
export const PLANTS = {
  'dropped-key': ({ charge }) => ({ charge: (order) => charge({ ...order, idempotencyKey: undefined }) }),
  'skimmed-payout': ({ charge }) => ({
    charge: (order) => charge({ ...order, payoutCents: order.payoutCents - 1 }),
  }),
  'ignored-return': ({ getCharge }) => ({
    async getCharge(paymentId) {
      const found = await getCharge(paymentId);
      return found?.status === 'returned' ? { ...found, status: 'succeeded' } : found;
    },
  }),
};
