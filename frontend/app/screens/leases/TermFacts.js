import { formatDate } from '@doorsill/domain/calendar/format.js';
import { describeLateFee } from '@doorsill/domain/leases/lateFees.js';
import { formatDays } from '@doorsill/domain/leases/prorate.js';
import { Fact, Row, RowCard } from '../../../src/components';

function LateFeeRow({ lateFee, lateFeeFrom }) {
  const from = lateFeeFrom ? ` For rent due from ${formatDate(lateFeeFrom, 'medium')}.` : '';
  return (
    <Row
      icon="alarm-outline"
      tone="waiting"
      title="Late fee"
      detail={`${describeLateFee(lateFee)}. Never while its payment is on its way.${from}`}
    />
  );
}

/** A lease's dates, coming rents and late fee, after any facts given as `children`. The invite shows the same. */
export const TermFacts = ({ startDate, endDate, rentChanges, lastMonth, lateFee, lateFeeFrom, children }) => (
  <RowCard>
    {children}
    {rentChanges.map(({ from, rentCents }) => (
      <Fact key={from} label={`Rent from ${formatDate(from, 'medium')}`} cents={rentCents} />
    ))}
    <Fact label="First day" value={formatDate(startDate, 'medium')} />
    <Fact label="Last day" value={endDate ? formatDate(endDate, 'medium') : 'None set'} />
    {lastMonth && <Fact label={`Last rent, for ${formatDays(lastMonth)}`} cents={lastMonth.amountCents} />}
    {lateFee ? (
      <LateFeeRow lateFee={lateFee} lateFeeFrom={lateFeeFrom} />
    ) : (
      <Fact label="Late fee" value="None" />
    )}
  </RowCard>
);
