import { plusDays } from '@doorsill/domain/calendar/dates.js';
import { formatDate } from '@doorsill/domain/calendar/format.js';
import { extendedBy } from '@doorsill/domain/leases/endDates.js';
import { ordinalDay } from '@doorsill/domain/words.js';
import { FilterChips } from '../../../src/components';
import { DateField, FormField } from '../../../src/components/form';
import { FormScreen } from '../../../src/components/form/FormScreen';
import { useExtensionForm } from '../../../src/hooks/leases/useExtensionForm';
import { leaseFormScreen } from './leaseFormScreen';
import { NewEndOutlook } from './NewEndOutlook';

const noteFor = ({ endDate, dueDay }) =>
  `The lease runs ${endDate ? `until ${formatDate(endDate, 'medium')}` : 'month to month'}. Rent stays due on the ${ordinalDay(dueDay)} of each month.`;

function ExtendLeaseForm({ bar, lease }) {
  const { form, oldEnd, ...effects } = useExtensionForm(lease);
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
      <NewEndOutlook form={form} lease={lease} noteFor={noteFor} {...effects} />
    </FormScreen>
  );
}

export const ExtendLeaseScreen = leaseFormScreen('Extend the lease', ExtendLeaseForm);
