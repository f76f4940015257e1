import { changesNothing, firstIncreaseDate, rentChangeDates } from '@doorsill/domain/leases/rentChange.js';
import { invalidField } from '@doorsill/domain/refusal.js';
import { changeRentInput } from '@doorsill/domain/schemas/leases.js';
import { changeRent } from '../../stores/leases/commands';
import { useToday } from '../useClock';
import { useLeaseForm } from './useLeaseForm';

export function useRentChangeForm(lease) {
  const today = useToday(lease.timeZone);
  const dates = rentChangeDates(lease, today);
  const increaseFrom = firstIncreaseDate(lease, today);

  const form = useLeaseForm(lease, {
    schema: changeRentInput,
    defaultValues: { rentCents: '', from: dates.includes(increaseFrom) ? increaseFrom : (dates[0] ?? null) },
    check(change) {
      if (changesNothing(lease, change)) throw invalidField('rentCents', 'That is the rent already.');
    },
    save: changeRent,
    done: 'The new rent is saved.',
  });
  return { form, dates, increaseFrom };
}
