import { plusDays } from '@doorsill/domain/calendar/dates.js';
import { formatDate } from '@doorsill/domain/calendar/format.js';
import { lastDueDateBy } from '@doorsill/domain/leases/endDates.js';
import { upcomingRent } from '@doorsill/domain/leases/rentSchedule.js';
import { DateField, FormField } from '../../../src/components/form';
import { FormScreen } from '../../../src/components/form/FormScreen';
import { useEndingForm } from '../../../src/hooks/leases/useEndingForm';
import { leaseFormScreen } from './leaseFormScreen';
import { NewEndOutlook } from './NewEndOutlook';

function noteFor(ended) {
  const billing = upcomingRent(ended)
    ? `The last rent is due ${formatDate(lastDueDateBy(ended.endDate, ended.dueDay), 'medium')}.`
    : 'No more rent is billed.';
  const deposit = ended.depositHeldCents > 0 ? ' You can settle the deposit from the last day on.' : '';
  return `${billing} Autopay and reminders stop for later months, and anything owed stays payable.${deposit}`;
}

function EndLeaseForm({ bar, lease }) {
  const { form, ...effects } = useEndingForm(lease);
  return (
    <FormScreen {...bar} form={form} submit={{ label: 'End lease', kind: 'danger' }}>
      <FormField
        form={form}
        name="endDate"
        as={DateField}
        label="Last day"
        min={lease.startDate}
        max={lease.endDate ? plusDays(lease.endDate, -1) : undefined}
        hint="No rent falls due after this day. It can be a day in the past."
      />
      <NewEndOutlook form={form} lease={lease} noteFor={noteFor} {...effects} />
    </FormScreen>
  );
}

export const EndLeaseScreen = leaseFormScreen('End the lease', EndLeaseForm);
