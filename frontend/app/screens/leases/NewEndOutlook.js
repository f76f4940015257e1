import { StyleSheet } from 'react-native';
import { Divider, Fact, Loaded, RowCard } from '../../../src/components';
import { LastMonthField } from './fields';
import { WhatHappensNext } from './WhatHappensNext';

const POSTED_AS = { void: 'is voided', credit: 'is credited', charge: 'is billed now' };

const Postings = ({ lease, entries }) => (
  <>
    <Fact label="Balance now" cents={lease.balanceCents - lease.creditCents} />
    {entries.map(({ sequence, type, label, amountCents }) => (
      <Fact key={sequence} label={`${label} ${POSTED_AS[type]}`} cents={amountCents} />
    ))}
    <Divider style={styles.divider} />
  </>
);

/** The offer to prorate, and what another last day does to the account. `noteFor` is given the changed lease. */
export const NewEndOutlook = ({ form, lease, lastMonth, outlook, noteFor }) => (
  <>
    {lastMonth && (
      <RowCard>
        <LastMonthField form={form} lastMonth={lastMonth} />
      </RowCard>
    )}
    {outlook && (
      <Loaded from={outlook} what="the later invoices" rows={2}>
        {({ entries, after }) => (
          <WhatHappensNext note={noteFor(after)}>
            {entries.length > 0 && <Postings lease={lease} entries={entries} />}
            <Fact
              total
              label={after.creditCents > 0 ? 'Tenant’s credit' : 'Balance due'}
              cents={after.creditCents || after.balanceCents}
            />
            {after.inFlightCents > 0 && <Fact label="Sent, not yet cleared" cents={after.inFlightCents} />}
          </WhatHappensNext>
        )}
      </Loaded>
    )}
  </>
);

const styles = StyleSheet.create({ divider: { marginVertical: 4 } });
