import { formatDate } from '@doorsill/domain/calendar/format.js';
import { suggestedEnd } from '@doorsill/domain/leases/endDates.js';
import { checkEnding, isEarlierEnd } from '@doorsill/domain/leases/term.js';
import { endLeaseInput } from '@doorsill/domain/schemas/leases.js';
import { endLease } from '../../stores/leases/commands';
import { useToday } from '../useClock';
import { useLeaseForm } from './useLeaseForm';
import { useNewEndOutlook } from './useNewEndOutlook';

const question = ({ endDate }) => ({
  title: `End the lease on ${formatDate(endDate, 'medium')}?`,
  message: 'No rent falls due after that day. Its history and documents stay.',
  confirmLabel: 'Yes, end it',
});

export function useEndingForm(lease) {
  const today = useToday(lease.timeZone);
  const form = useLeaseForm(lease, {
    schema: endLeaseInput,
    defaultValues: { endDate: suggestedEnd(lease, today), prorateLastMonth: Boolean(lease.prorateLastMonth) },
    check: ({ endDate }) => checkEnding(lease, endDate),
    question,
    save: endLease,
    done: 'The last day is set.',
  });
  return { form, ...useNewEndOutlook(lease, form, isEarlierEnd) };
}
