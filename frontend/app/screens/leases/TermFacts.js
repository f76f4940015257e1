import { formatDate } from '@doorsill/domain/calendar/format.js';
import { Fact, RowCard } from '../../../src/components';

/** A lease's dates and coming rents, after any facts given as `children`. The invite shows the same. */
export const TermFacts = ({ startDate, endDate, rentChanges, children }) => (
  <RowCard>
    {children}
    {rentChanges.map(({ from, rentCents }) => (
      <Fact key={from} label={`Rent from ${formatDate(from, 'medium')}`} cents={rentCents} />
    ))}
    <Fact label="First day" value={formatDate(startDate, 'medium')} />
    <Fact label="Last day" value={endDate ? formatDate(endDate, 'medium') : 'None set'} />
  </RowCard>
);
