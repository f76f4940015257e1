import { formatDate } from '@doorsill/domain/calendar/format.js';
import { suggestedEnd } from '@doorsill/domain/leases/endDates.js';
import { checkEnding, isEarlierEnd } from '@doorsill/domain/leases/term.js';
import { afterVoiding, notVoid } from '@doorsill/domain/leases/voiding.js';
import { endLeaseInput } from '@doorsill/domain/schemas/leases.js';
import { endLease } from '../../stores/leases/commands';
import { invoicesDueAfter } from '../../stores/leases/sources';
import { useToday } from '../useClock';
import { joinRecords, useRecords } from '../useRecords';
import { useLeaseForm } from './useLeaseForm';

const question = ({ endDate }) => ({
  title: `End the lease on ${formatDate(endDate, 'medium')}?`,
  message: 'No rent falls due after that day. Its history and documents stay.',
  confirmLabel: 'Yes, end it',
});

/** `outlook` is shaped like a result of `useRecords`, and is null until the date makes sense. */
export function useEndingForm(lease) {
  const today = useToday(lease.timeZone);
  const form = useLeaseForm(lease, {
    schema: endLeaseInput,
    defaultValues: { endDate: suggestedEnd(lease, today) },
    check: ({ endDate }) => checkEnding(lease, endDate),
    question,
    save: endLease,
    done: 'The last day is set.',
  });

  const { endDate } = form.values;
  const isValid = form.input && isEarlierEnd(lease, endDate);
  const outlook = joinRecords([useRecords(isValid ? invoicesDueAfter(lease.id, endDate) : null)], (later) => {
    const voided = later.filter(notVoid);
    return { voided, after: afterVoiding({ ...lease, endDate }, voided, today) };
  });
  return { form, outlook: isValid ? outlook : null };
}
