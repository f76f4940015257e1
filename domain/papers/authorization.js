import { formatMoment } from '../calendar/format.js';
import { describeRate } from '../money/fees.js';
import { ordinalDay } from '../words.js';
import { facts, footnote, heading, momentIn, paper, paragraph, parties } from './kit.js';
import { landlordParty, rentalParty } from './leaseParties.js';

/** `source` is what was recorded when autopay was turned on. */
export function authorizationPaper({ source, lease, today }) {
  const { wording, agreedAt, feeSchedule, day, methodKind, methodLabel, tenantName } = source;
  const agreedOn = formatMoment(agreedAt, 'medium', lease.timeZone);

  return paper({
    title: 'Autopay authorization',
    reference: `Agreed ${agreedOn}`,
    fileName: `Autopay authorization ${agreedOn}`,
    today,
    blocks: [
      parties([
        { label: 'Tenant', lines: [tenantName] },
        landlordParty('Landlord', lease),
        rentalParty(lease),
      ]),
      facts([
        ['Method', methodLabel],
        ['Day', `The ${ordinalDay(day)} of each month`],
        ['Fee for each payment', describeRate(feeSchedule[methodKind])],
        ['Agreed', momentIn(agreedAt, lease.timeZone)],
      ]),
      heading('What you agreed to'),
      ...wording.split('\n\n').map(paragraph),
      footnote(
        'This is a record of that day. The Autopay screen in Doorsill shows whether autopay is on now.',
      ),
    ],
  });
}
