// The app and the server import each rule from its own file, so that a bundle carries only what it uses.
export { autopayPeriod } from './autopay/days.js';
export { prorate } from './leases/prorate.js';
export { firstDueDate } from './leases/rentSchedule.js';
export { feeCents, STANDARD_FEES } from './money/fees.js';
export { formatMoney } from './money/format.js';
export { parseAmount } from './money/parseAmount.js';
