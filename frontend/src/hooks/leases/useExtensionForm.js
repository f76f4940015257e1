import { extendedBy } from '@doorsill/domain/leases/endDates.js';
import { isLaterEnd } from '@doorsill/domain/leases/term.js';
import { extendLeaseInput } from '@doorsill/domain/schemas/leases.js';
import { useState } from 'react';
import { extendLease } from '../../stores/leases/commands';
import { useToday } from '../useClock';
import { useLeaseForm } from './useLeaseForm';
import { useNewEndOutlook } from './useNewEndOutlook';

export function useExtensionForm(lease) {
  const today = useToday(lease.timeZone);
  // Kept, since the saved lease arrives a moment before this screen closes.
  const [oldEnd] = useState(lease.endDate ?? today);

  const form = useLeaseForm(lease, {
    schema: extendLeaseInput,
    defaultValues: { endDate: extendedBy(oldEnd, 12), prorateLastMonth: Boolean(lease.prorateLastMonth) },
    save: extendLease,
    done: 'The lease is extended.',
  });
  return { form, oldEnd, ...useNewEndOutlook(lease, form, isLaterEnd) };
}
