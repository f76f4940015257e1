import { plusDays } from '@doorsill/domain/calendar/dates.js';
import { formatDate } from '@doorsill/domain/calendar/format.js';
import { extendedBy } from '@doorsill/domain/leases/endDates.js';
import { ordinalDay } from '@doorsill/domain/words.js';
import { Fact, FilterChips } from '../../../src/components';
import { DateField, FormField } from '../../../src/components/form';
import { FormScreen } from '../../../src/components/form/FormScreen';
import { useExtensionForm } from '../../../src/hooks/leases/useExtensionForm';
import { leaseFormScreen } from './leaseFormScreen';
import { WhatHappensNext } from './WhatHappensNext';

const Outlook = ({ lease, endDate, billed }) => (
  <WhatHappensNext
    note={`Rent stays due on the ${ordinalDay(lease.dueDay)} of each month. Your tenant is told at once.`}
  >
    <Fact
      label="The lease runs"
      value={endDate ? `Until ${formatDate(endDate, 'medium')}` : 'Month to month'}
    />
    {billed.map(({ id, label, amountCents }) => (
      <Fact key={id} label={`${label} is billed now`} cents={amountCents} />
    ))}
  </WhatHappensNext>
);

function ExtendLeaseForm({ bar, lease }) {
  const { form, oldEnd, outlook } = useExtensionForm(lease);
  const lengths = [
    { label: '6 months', value: extendedBy(oldEnd, 6) },
    { label: '1 year', value: extendedBy(oldEnd, 12) },
    { label: 'Month to month', value: null },
  ];

  return (
    <FormScreen {...bar} form={form} submit={{ label: 'Extend lease' }}>
      <FormField form={form} name="endDate" as={FilterChips} label="Extend by" options={lengths} />
      <FormField
        form={form}
        name="endDate"
        as={DateField}
        label="New last day"
        optional
        min={plusDays(oldEnd, 1)}
        hint={`The current last day is ${formatDate(oldEnd, 'medium')}.`}
      />
      {outlook && <Outlook lease={lease} {...outlook} />}
    </FormScreen>
  );
}

export const ExtendLeaseScreen = leaseFormScreen('Extend the lease', ExtendLeaseForm);
