import { localTime } from '../books.js';
import { balanceIsRight, centsAreConserved, depositIsNeverRent, invoicesMatchLedger } from './accounts.js';
import { autopayKeepsItsTerms, autopayTookWhatWasOpen, autopayTriesOnce } from './autopay.js';
import {
  agreesWithProcessor,
  chargedAsShown,
  chargedOnce,
  landlordGetsTheRent,
  landlordIsObeyed,
  refundedAsAsked,
} from './charges.js';
import { lateFeesAreFair, lateRentDrewAFee } from './lateFees.js';

export const ALWAYS = {
  'each payment is charged at most once': chargedOnce,
  'each charge is the total that was previewed': chargedAsShown,
  'autopay tries an invoice once': autopayTriesOnce,
  'autopay keeps to its day, method and fee': autopayKeepsItsTerms,
  'the landlord gets the full rent': landlordGetsTheRent,
  'cents are conserved': centsAreConserved,
  'invoices match the ledger': invoicesMatchLedger,
  'removals and payment controls are obeyed': landlordIsObeyed,
  'a refund is made once, and never above what was paid': refundedAsAsked,
  'a deposit is never counted as rent': depositIsNeverRent,
  'late fees keep to the lease': lateFeesAreFair,
};

const AFTER_A_RUN = { 'autopay takes what is open, and no more': autopayTookWhatWasOpen };

export const ONCE_FAULTS_STOP = {
  'we agree with the processor': agreesWithProcessor,
  'the balance is the bills less what arrived': balanceIsRight,
  'rent that stayed unpaid drew a fee': lateRentDrewAFee,
};

async function readRecords({ world, state }, book, allCharges) {
  const { leaseId } = book;
  const [lease, invoices, entries, payments] = await Promise.all([
    world.read(`leases/${leaseId}`),
    ...['invoices', 'ledger', 'payments'].map((collection) => world.list(collection, { leaseId })),
  ]);
  return {
    book,
    lease,
    payments,
    invoices: invoices.sort((a, b) => a.dueDate.localeCompare(b.dueDate)),
    entries: entries.sort((a, b) => a.sequence - b.sequence),
    charges: allCharges.filter((charge) =>
      book.payers.some(({ customerId }) => customerId === charge.customerId),
    ),
    feeHistory: state.feeHistory,
  };
}

/** This follows most sweeps, so it reads by id alone. */
async function readRun({ world, now }, { book, payer }) {
  const { leaseId } = book;
  const month = book.autopayMonth(localTime(now, book.timeZone).date);
  const [lease, autopay, ...attempts] = await Promise.all([
    world.read(`leases/${leaseId}`),
    world.read(`autopays/${leaseId}_${payer.uid}`),
    ...book.payers.map(({ uid }) => world.read(`payments/auto_${leaseId}_${month}_${uid}`)),
  ]);
  return { book, payer, lease, autopay, month, attempts: attempts.filter(Boolean) };
}

function hold({ state, now, count }, invariants, records) {
  const today = localTime(now, records.book.timeZone).date;
  for (const [name, check] of Object.entries(invariants)) {
    try {
      check({ ...records, now, today });
    } catch (cause) {
      throw new Error(`Broken for lease ${state.books.indexOf(records.book) + 1}: ${name}.`, { cause });
    }
    count('Invariants checked', name);
  }
}

/** Holds each lease's records to `invariants`, and throws for the first that is broken. */
export async function audit(turn, invariants) {
  const charges = await turn.processor.listCharges();
  const all = await Promise.all(turn.state.books.map((book) => readRecords(turn, book, charges)));
  for (const records of all) hold(turn, invariants, records);
}

export async function auditRuns(turn, runs) {
  for (const records of await Promise.all(runs.map((run) => readRun(turn, run))))
    hold(turn, AFTER_A_RUN, records);
}
