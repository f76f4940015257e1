import { monthOf } from '@doorsill/domain/calendar/dates.js';
import { formatDate } from '@doorsill/domain/calendar/format.js';
import { Banner } from '../../../src/components';
import { useToday } from '../../../src/hooks/useClock';

/** Warns of an entry whose `date` is in a month that has ended. */
export function RevisionNotice({ lease, date }) {
  const today = useToday(lease.timeZone);
  if (monthOf(date) >= monthOf(today)) return null;
  return (
    <Banner
      icon="create-outline"
      message={`This changes your statement for ${formatDate(date, 'monthAndYear')}, which will be marked revised.`}
    />
  );
}
