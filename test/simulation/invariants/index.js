import { localTime } from '../books.js';
import { balanceIsRight, centsAreConserved, invoicesMatchLedger } from './accounts.js';
import {
  agreesWithProcessor,
  autopayKeepsItsTerms,
  autopayTookWhatWasOpen,
  autopayTriesOnce,
  chargedAsShown,
  chargedOnce,
  landlordGetsTheRent,
} from './charges.js';

export const ALWAYS = {
  'each payment is charged at most once': chargedOnce,
  'each charge is the total that was previewed': chargedAsShown,
  'autopay tries an invoice once': autopayTriesOnce,
  'autopay keeps to its day, method and fee': autopayKeepsItsTerms,
  'the landlord gets the full rent': landlordGetsTheRent,
  'cents are conserved': centsAreConserved,
  'invoices match the ledger': invoicesMatchLedger,
};

export const AFTER_A_RUN = { 'autopay takes what is open, and no more': autopayTookWhatWasOpen };

export const ONCE_FAULTS_STOP = {
  'we agree with the processor': agreesWithProcessor,
  'the balance is the rent less what arrived': balanceIsRight,
};

async function readRecords({ world, processor, state, now }, book, allCharges) {
  const { leaseId } = book;
  const [lease, invoices, entries, payments, autopays] = await Promise.all([
    world.read(`leases/${leaseId}`),
    ...['invoices', 'ledger', 'payments', 'autopays'].map((collection) =>
      world.list(collection, { leaseId }),
    ),
  ]);
  const customer = await processor.openCustomer(book.tenant.uid);
  return {
    book,
    lease,
    payments,
    autopays,
    invoices: invoices.sort((a, b) => a.dueDate.localeCompare(b.dueDate)),
    entries: entries.sort((a, b) => a.sequence - b.sequence),
    charges: allCharges.filter(({ customerId }) => customerId === customer.id),
    feeHistory: state.feeHistory,
    today: localTime(now, book.timeZone).date,
    now,
  };
}

/** Holds each lease's records to `invariants`, and throws for the first that is broken. */
export async function audit(turn, invariants, books = turn.state.books) {
  const charges = books.length > 0 && (await turn.processor.listCharges());
  for (const records of await Promise.all(books.map((book) => readRecords(turn, book, charges)))) {
    for (const [name, check] of Object.entries(invariants)) {
      try {
        check(records);
      } catch (cause) {
        throw new Error(`Broken for tenant ${turn.state.books.indexOf(records.book) + 1}: ${name}.`, {
          cause,
        });
      }
      turn.count('Invariants checked', name);
    }
  }
}
