import { DAY, localTime, spanAt } from '../books.js';
import { auditRuns } from '../invariants/index.js';

/** Each `{ book, payer }` whose autopay gets its first chance to run in this sweep. */
function dueToRun({ state, now }) {
  const everyone = state.books.flatMap((book) => book.payers.map((payer) => ({ book, payer })));
  return everyone.filter(({ book, payer }) => {
    const { date, day, hour } = localTime(now, book.timeZone);
    if (spanAt(payer.mandates, now)?.day !== day || hour < 9 || payer.lastChanceToRun === date) return false;
    payer.lastChanceToRun = date;
    return true;
  });
}

const isDown = ({ state, now }) => now < state.sweepDownUntil;

const sweeping = (copies) => async (turn) => {
  if (isDown(turn)) return false;
  const due = dueToRun(turn);
  await Promise.all(Array.from({ length: copies }, () => turn.world.backend.sweep()));
  if (copies === 1 && !turn.crashPoint) await auditRuns(turn, due);
};

function goDown({ state, dice, now }) {
  if (dice.chance(0.6)) return false;
  state.sweepDownUntil = now + dice.between(1, 6) * DAY;
}

export default {
  sweep: { weight: 36, canCrash: true, run: sweeping(1) },
  'two sweeps at once': { weight: 8, canCrash: true, run: sweeping(2) },
  'sweep is skipped': { weight: 30, run: isDown },
  'sweep goes down for days': { weight: 1, run: goDown },
};
