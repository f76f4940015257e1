import { plusDays } from '@doorsill/domain/calendar/dates.js';
import { formatDate } from '@doorsill/domain/calendar/format.js';
import { lastDueDateBy } from '@doorsill/domain/leases/endDates.js';
import { upcomingRent } from '@doorsill/domain/leases/rentSchedule.js';
import { StyleSheet } from 'react-native';
import { Divider, Fact, Loaded } from '../../../src/components';
import { DateField, FormField } from '../../../src/components/form';
import { FormScreen } from '../../../src/components/form/FormScreen';
import { useEndingForm } from '../../../src/hooks/leases/useEndingForm';
import { leaseFormScreen } from './leaseFormScreen';
import { WhatHappensNext } from './WhatHappensNext';

function Outlook({ lease, voided, after }) {
  const { endDate, dueDay, balanceCents, creditCents, inFlightCents } = after;
  const billing = upcomingRent(after)
    ? `The last rent is due ${formatDate(lastDueDateBy(endDate, dueDay), 'medium')}.`
    : 'No more rent is billed.';
  return (
    <WhatHappensNext
      note={`${billing} Autopay and reminders stop for later months, and anything owed stays payable.`}
    >
      {voided.length > 0 && <Fact label="Balance now" cents={lease.balanceCents - lease.creditCents} />}
      {voided.map(({ id, label, amountCents }) => (
        <Fact key={id} label={`${label} is voided`} cents={-amountCents} />
      ))}
      {voided.length > 0 && <Divider style={styles.divider} />}
      <Fact
        total
        label={creditCents > 0 ? 'Tenant’s credit' : 'Balance due'}
        cents={creditCents || balanceCents}
      />
      {inFlightCents > 0 && <Fact label="Sent, not yet cleared" cents={inFlightCents} />}
    </WhatHappensNext>
  );
}

function EndLeaseForm({ bar, lease }) {
  const { form, outlook } = useEndingForm(lease);
  return (
    <FormScreen {...bar} form={form} submit={{ label: 'End lease', kind: 'danger' }}>
      <FormField
        form={form}
        name="endDate"
        as={DateField}
        label="Last day"
        min={lease.startDate}
        max={lease.endDate ? plusDays(lease.endDate, -1) : undefined}
        hint="Rent due on or before this day is owed in full. It can be a day in the past."
      />
      {outlook && (
        <Loaded from={outlook} what="the later invoices" rows={2}>
          {(data) => <Outlook lease={lease} {...data} />}
        </Loaded>
      )}
    </FormScreen>
  );
}

export const EndLeaseScreen = leaseFormScreen('End the lease', EndLeaseForm);

const styles = StyleSheet.create({ divider: { marginVertical: 4 } });
