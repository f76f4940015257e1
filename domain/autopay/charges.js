import { daysBetween, laterOf, plusDays } from '../calendar/dates.js';
import { rentInvoiceId, upcomingRent } from '../leases/rentSchedule.js';
import { contributedCents } from '../ledger/contributions.js';
import { needsPayment, uncoveredCents } from '../ledger/invoices.js';
import { Journal } from '../ledger/journal.js';
import { LIMITS } from '../limits.js';
import { dueCents } from '../payments/amounts.js';
import { ruleAgainst } from '../payments/rule.js';
import { isMissed, periodPaidOn, runDateAfter } from './days.js';

const CHARGES_SHOWN = 3;
const PERIODS_IN_REACH = 4;
const DAYS_LOOKED_AHEAD = 3650;

export const autopayId = (leaseId, tenantId) => `${leaseId}_${tenantId}`;

/** A payment with this id can be created once, which is what allows one attempt per tenant and invoice. */
export const autopayPaymentId = (invoiceId, tenantId) => `auto_${invoiceId}_${tenantId}`;

/** All that the invoice lacks, with any remainders of rent, up to what the tenant has yet to pay of their share. */
function amountFor(lease, invoice, { shareCents, tenantId }) {
  const openCents = dueCents(lease, invoice.id);
  return shareCents
    ? Math.min(openCents, shareCents - contributedCents(lease, invoice, tenantId))
    : openCents;
}

/**
 * What a run on `runDate` asks for, or null. `restCents` is what it leaves open on its invoice, and `blockedBy`
 * is the landlord's rule where that forbids it.
 */
function chargeOn(lease, autopay, runDate, today) {
  const { triedPeriods, skippedPeriod } = autopay;
  const periodMonth = periodPaidOn(lease, runDate);
  const invoice = lease.openInvoices.find(({ id }) => id === rentInvoiceId(lease.id, periodMonth));
  if (!invoice || !needsPayment(invoice) || triedPeriods.includes(periodMonth)) return null;
  const amountCents = amountFor(lease, invoice, autopay);
  if (amountCents < LIMITS.minCents) return null;

  return {
    runDate,
    periodMonth,
    invoiceId: invoice.id,
    label: invoice.label,
    dueDate: invoice.dueDate,
    daysLate: Math.max(daysBetween(invoice.dueDate, runDate), 0),
    amountCents,
    restCents: Math.max(uncoveredCents(invoice) - amountCents, 0),
    skipped: periodMonth === skippedPeriod,
    blockedBy: ruleAgainst(lease, { amountCents, invoiceId: invoice.id }, laterOf(runDate, today)),
  };
}

export const willRun = ({ skipped, blockedBy }) => !skipped && !blockedBy;

function leaseAfter(lease, date, record) {
  const journal = new Journal(lease, date);
  record(journal);
  return { ...lease, ...journal.close().leaseChanges };
}

const hasRentFrom = (lease, periodMonth) =>
  Boolean(lease.billingStarted && upcomingRent(lease)) ||
  lease.openInvoices.some((invoice) => invoice.periodMonth >= periodMonth);

/** The next charges, a skipped one among them, found by playing the coming runs against the lease's account. */
export function nextCharges(lease, autopay, today) {
  const charges = [];
  const horizon = plusDays(today, DAYS_LOOKED_AHEAD);
  let future = lease;
  for (let runDate = autopay.nextRunDate; runDate < horizon; runDate = runDateAfter(runDate)) {
    if (charges.length === CHARGES_SHOWN || !hasRentFrom(future, periodPaidOn(lease, runDate))) break;
    future = leaseAfter(future, runDate, (journal) => journal.issueRent());
    const charge = chargeOn(future, autopay, runDate, today);
    if (!charge || isMissed(runDate, today) || charge.invoiceId === charges.at(-1)?.invoiceId) continue;

    charges.push({ ...charge, runDate: laterOf(runDate, today) });
    const payment = { id: runDate, amountCents: charge.amountCents, targetInvoiceId: charge.invoiceId };
    if (willRun(charge)) future = leaseAfter(future, runDate, (journal) => journal.expect(payment));
  }
  return charges;
}

export const chargeFor = (charges, invoiceId) =>
  charges.find((charge) => charge.invoiceId === invoiceId && willRun(charge)) ?? null;

/** The open invoices that none of `charges` will pay. */
export const leftToPayByHand = (lease, charges) =>
  lease.openInvoices.filter((invoice) => needsPayment(invoice) && !chargeFor(charges, invoice.id));

/** What has come due by `today`: a `charge` to make, `missed` and `blocked` ones to tell of, and the next run. */
export function dueRuns(lease, autopay, today) {
  const charges = [];
  let { nextRunDate } = autopay;
  for (; nextRunDate <= today; nextRunDate = runDateAfter(nextRunDate)) {
    const charge = chargeOn(lease, autopay, nextRunDate, today);
    if (charge && !charge.skipped) charges.push(charge);
  }
  const hasAnotherRun = ({ invoiceId }) => chargeFor(nextCharges(lease, autopay, today), invoiceId);
  const allowed = charges.filter(willRun);
  return {
    charge: allowed.find(({ runDate }) => !isMissed(runDate, today)) ?? null,
    blocked: charges.filter(({ blockedBy }) => blockedBy),
    missed: allowed.filter((charge) => isMissed(charge.runDate, today) && !hasAnotherRun(charge)),
    nextRunDate,
  };
}

/** The months that were tried, as far back as a change of day could point again. */
export const triedWith = ({ triedPeriods }, { periodMonth }) =>
  [...triedPeriods, periodMonth].slice(-PERIODS_IN_REACH);

/** One charge can be skipped at a time: the one that is, or else the next. */
export const skippable = (charges) => charges.find(({ skipped }) => skipped) ?? charges[0] ?? null;
