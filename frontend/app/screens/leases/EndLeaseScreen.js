import { plusDays } from '@doorsill/domain/calendar/dates.js';
import { formatDate } from '@doorsill/domain/calendar/format.js';
import { lastDueDateBy } from '@doorsill/domain/leases/endDates.js';
import { upcomingRent } from '@doorsill/domain/leases/rentSchedule.js';
import { StyleSheet } from 'react-native';
import { Divider, Fact, Loaded } from '../../../src/components';
import { DateField, FormField } from '../../../src/components/form';
import { useEndingForm } from '../../../src/hooks/leases/useEndingForm';
import { FormScreen, leaseFormScreen, WhatHappensNext } from './FormScreen';

function Outlook({ voided, after }) {
  const { endDate, dueDay, balanceCents, creditCents, inFlightCents } = after;
  return (
    <WhatHappensNext note="Autopay and reminders stop for later months. Anything owed stays payable, and your tenant is told at once.">
      <Fact
        label="Last rent"
        value={
          upcomingRent(after)
            ? `Due ${formatDate(lastDueDateBy(endDate, dueDay), 'medium')}`
            : 'No more is billed'
        }
      />
      {voided.map(({ id, label, amountCents }) => (
        <Fact key={id} label={`${label} is voided`} cents={-amountCents} />
      ))}
      <Divider style={styles.divider} />
      <Fact
        total
        label={creditCents > 0 ? 'Tenant’s credit' : 'Balance due'}
        cents={creditCents || balanceCents}
      />
      {inFlightCents > 0 && <Fact label="Sent, not yet cleared" cents={inFlightCents} />}
    </WhatHappensNext>
  );
}

function EndLeaseForm({ title, lease }) {
  const { form, outlook } = useEndingForm(lease);
  return (
    <FormScreen title={title} place={lease} form={form} submit={{ label: 'End lease', kind: 'danger' }}>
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
          {(data) => <Outlook {...data} />}
        </Loaded>
      )}
    </FormScreen>
  );
}

export const EndLeaseScreen = leaseFormScreen('End the lease', EndLeaseForm);

const styles = StyleSheet.create({ divider: { marginVertical: 4 } });
