import { formatDate } from '../calendar/format.js';
import { creditLeftNote, openDeposit, settlementLines } from '../leases/deposit.js';
import { unpaidCents } from '../ledger/invoices.js';
import { formatMoney } from '../money/format.js';
import { placeOf } from '../words.js';
import { amounts, facts, figure, footnote, paper, parties } from './kit.js';
import { landlordParty, rentalParty, tenantsParty } from './leaseParties.js';

const day = (date) => formatDate(date, 'medium');

/** `source` is the settlement as it was made. What happened since is only noted beneath it. */
export function depositStatementPaper({ source: settlement, lease, today }) {
  const reopened = openDeposit(lease);
  const creditNote = creditLeftNote(settlement);
  return paper({
    title: 'Deposit statement',
    reference: day(settlement.date),
    fileName: `Deposit statement - ${placeOf(lease)}`,
    today,
    blocks: [
      figure({
        label: 'Returned to the tenant',
        cents: settlement.returnedCents,
        status: { label: 'Settled', tone: 'good' },
        note: settlement.owedCents > 0 && `${formatMoney(settlement.owedCents)} was still owed`,
      }),
      parties([landlordParty('From', lease), tenantsParty('To', lease), rentalParty(lease)]),
      facts([
        ['Tenancy', `${day(lease.startDate)} to ${day(settlement.endDate)}`],
        ['Settled', formatDate(settlement.date, 'full')],
        ['Landlord’s note', settlement.note],
      ]),
      amounts(settlementLines(settlement), 'Returned to the tenant'),
      settlement.returnedCents > 0 &&
        footnote('The landlord pays this to the tenant directly. Doorsill does not move the money.'),
      creditNote && footnote(creditNote),
      reopened &&
        footnote(
          `A payment toward the deposit was taken back after this settlement, so ${formatMoney(unpaidCents(reopened))} of it is owed to the landlord.`,
        ),
    ],
  });
}
