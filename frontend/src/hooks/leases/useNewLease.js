import { laterOf } from '@doorsill/domain/calendar/dates.js';
import { newDeposit } from '@doorsill/domain/leases/deposit.js';
import { openingInvoices, unbilledDays } from '@doorsill/domain/leases/openingInvoices.js';
import { proratedLastMonth, runsUntil } from '@doorsill/domain/leases/rentSchedule.js';
import { firstFreeDay } from '@doorsill/domain/leases/tenancies.js';
import { createLeaseInput, leaseTerms, optionalTerms } from '@doorsill/domain/schemas/leases.js';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { toast } from '../../context/toast';
import { queueUpload } from '../../stores/documents/uploads';
import { createLease } from '../../stores/leases/commands';
import { propertyById, unitById } from '../../stores/properties/sources';
import { newId } from '../../utils/newId';
import { useCheckedForm } from '../useCheckedForm';
import { useToday } from '../useClock';
import { joinRecords, useRecords } from '../useRecords';
import { lateFeeValues } from './useLateFeeForms';

export const usePlace = ({ propertyId, unitId }) =>
  joinRecords([useRecords(propertyById(propertyId)), useRecords(unitById(unitId))], (property, unit) => ({
    property,
    unit,
  }));

/** Each optional term as far as it makes sense, so that a slip in one does not hide the others. */
const optionalTermsIn = (values) =>
  Object.fromEntries(
    Object.entries(optionalTerms.shape).map(([name, schema]) => [name, schema.safeParse(values[name]).data]),
  );

/** What saving would do, or null until the terms make sense. */
function outlookOf({ billEarlierDays, prorateLastMonth, depositPaidBy, ...values }, chosen, today) {
  const basics = leaseTerms.safeParse(values).data;
  if (!basics || !runsUntil(basics, laterOf(today, basics.startDate))) return null;
  const deposit = depositPaidBy ? null : newDeposit(chosen.depositCents);
  const terms = { ...basics, ...chosen, prorateLastMonth, deposit };
  return {
    terms,
    billEarlierDays,
    earlierDays: unbilledDays(terms, today),
    lastMonth: proratedLastMonth(terms),
    heldCents: depositPaidBy && chosen.depositCents,
    invoices: openingInvoices(terms, { today, billEarlierDays }),
  };
}

/** A switch's props. No contact means no invite, and switching back brings back what was typed. */
function useInviteLater(form, { contact }) {
  const typed = useRef('');
  function onChange(later) {
    if (later) typed.current = contact;
    form.setValue('contact', later ? null : typed.current, { shouldDirty: true });
    form.clearErrors(['contact', 'tenantName']);
  }
  return { value: contact === null, onChange };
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
      prorateLastMonth: false,
      depositCents: '',
      depositPaidBy: null,
      lateFee: lateFeeValues(null),
      openingBalanceCents: '',
      contact: '',
      tenantName: '',
      pdf: null,
    },
    async onSubmit(input) {
      await createLease(input);
      const file = form.getValues('pdf');
      if (file) await attach(leaseId, file);
      navigation.replace('Lease', { leaseId });
    },
  });

  const values = useWatch({ control: form.control });
  const chosen = optionalTermsIn(values);
  return {
    form,
    chosen,
    inviteLater: useInviteLater(form, values),
    outlook: outlookOf(values, chosen, today),
  };
}
