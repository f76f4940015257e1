import { placeOf } from '@doorsill/domain/words.js';
import { ListScreen } from '../../../src/components';
import { useLedger } from '../../../src/hooks/leases/useLedger';
import { useLease } from '../../../src/hooks/useLease';
import { joinRecords } from '../../../src/hooks/useRecords';
import { LeaseBalance } from './LeaseBalance';
import { LedgerRow } from './LedgerRow';

const EMPTY = {
  icon: 'receipt-outline',
  title: 'Nothing yet',
  message: 'Every charge and payment will be here.',
};

export function LedgerScreen({ route }) {
  const { leaseId } = route.params;
  const result = useLease(leaseId);
  const lease = result.data;
  return (
    <ListScreen
      title="Ledger"
      subtitle={lease && placeOf(lease)}
      from={joinRecords([useLedger(leaseId), result], (entries) => entries)}
      what="the ledger"
      header={lease && <LeaseBalance lease={lease} />}
      groupOf={({ date }) => date.slice(0, 4)}
      renderRow={(entry) => <LedgerRow entry={entry} lease={lease} />}
      empty={EMPTY}
    />
  );
}
