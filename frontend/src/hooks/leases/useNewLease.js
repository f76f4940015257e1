import { laterOf } from '@doorsill/domain/calendar/dates.js';
import { openingInvoices, unbilledDays } from '@doorsill/domain/leases/openingInvoices.js';
import { runsUntil } from '@doorsill/domain/leases/rentSchedule.js';
import { firstFreeDay } from '@doorsill/domain/leases/tenancies.js';
import { createLeaseInput, leaseTerms } from '@doorsill/domain/schemas/leases.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { toast } from '../../context/toast';
import { queueUpload } from '../../stores/documents/uploads';
import { createLease } from '../../stores/leases/commands';
import { propertyById, unitById } from '../../stores/properties/sources';
import { newId } from '../../utils/newId';
import { useCheckedForm } from '../useCheckedForm';
import { useToday } from '../useClock';
import { joinRecords, useRecords } from '../useRecords';

export const usePlace = ({ propertyId, unitId }) =>
  joinRecords([useRecords(propertyById(propertyId)), useRecords(unitById(unitId))], (property, unit) => ({
    property,
    unit,
  }));

/** What saving would do, or null until the terms make sense. */
function outlookOf({ billEarlierDays, ...values }, today) {
  const terms = leaseTerms.safeParse(values).data;
  if (!terms || !runsUntil(terms, laterOf(today, terms.startDate))) return null;
  return {
    terms,
    billEarlierDays,
    earlierDays: unbilledDays(terms, today),
    invoices: openingInvoices(terms, { today, billEarlierDays }),
  };
}

/** The lease stands whether or not its PDF can be kept, so a failure here must not look like a failed save. */
const attach = (leaseId, file) =>
  queueUpload({ leaseId, file, kind: 'lease' }).catch(() =>
    toast('The lease is saved without its PDF. Add the PDF under Documents.', 'bad'),
  );

export function useNewLeaseForm({ property, unit }) {
  const navigation = useNavigation();
  const today = useToday(property.timeZone);
  const [leaseId] = useState(newId);

  const form = useCheckedForm({
    schema: createLeaseInput,
    defaultValues: {
      id: leaseId,
      unitId: unit.id,
      rentCents: '',
      dueDay: 1,
      startDate: firstFreeDay(unit, today),
      endDate: null,
      billEarlierDays: false,
      contact: '',
      pdf: null,
    },
    async onSubmit(input) {
      await createLease(input);
      const file = form.getValues('pdf');
      if (file) await attach(leaseId, file);
      navigation.replace('Lease', { leaseId });
    },
  });

  return { form, outlook: outlookOf(useWatch({ control: form.control }), today) };
}
