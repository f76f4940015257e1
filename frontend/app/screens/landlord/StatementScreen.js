import { formatDate } from '@doorsill/domain/calendar/format.js';
import { periodName } from '@doorsill/domain/statements/periods.js';
import { netCentsOf } from '@doorsill/domain/statements/statement.js';
import { StyleSheet } from 'react-native';
import { Banner, Divider, Fact, ListScreen, MoneyBlock, Text } from '../../../src/components';
import { useStatement } from '../../../src/hooks/landlord/useStatement';
import { StatementChoice } from './StatementChoice';
import { StatementExport } from './StatementExport';
import { StatementRow } from './StatementRow';

function Totals({ totals }) {
  return (
    <MoneyBlock testID="statement-totals">
      <Fact label="Rent collected" cents={totals.collectedCents} />
      <Fact label="Fees paid by tenants" cents={totals.feeCents} />
      <Divider style={styles.divider} />
      <Fact label="Net to you" cents={netCentsOf(totals)} total />
      <Text variant="caption">Fees are never taken out of your rent.</Text>
      {Boolean(totals.depositCents) && (
        <>
          <Divider style={styles.divider} />
          <Fact label="Change in deposits held" cents={totals.depositCents} />
        </>
      )}
    </MoneyBlock>
  );
}

export function StatementScreen({ route, navigation }) {
  const { scope, thisMonth, totals, entries, revisedOn } = useStatement(route.params);
  return (
    <ListScreen
      title="Owner statement"
      offlineNote="Exporting needs a connection."
      from={entries}
      what="this statement"
      header={
        <>
          <StatementChoice scope={scope} thisMonth={thisMonth} onChange={navigation.setParams} />
          {totals && revisedOn && (
            <Banner
              icon="create-outline"
              title={`Revised ${formatDate(revisedOn, 'medium')}.`}
              message={`A payment was recorded or reversed after ${periodName(scope.period)} had ended.`}
            />
          )}
          {totals && <Totals totals={totals} />}
        </>
      }
      groupOf={({ month }) => periodName(month)}
      renderRow={(entry) => <StatementRow entry={entry} />}
      empty={{
        icon: 'cash-outline',
        title: `No payments in ${periodName(scope.period)}`,
        message: 'A payment shows here on the day it clears.',
      }}
      footer={<StatementExport scope={scope} />}
    />
  );
}

const styles = StyleSheet.create({ divider: { marginVertical: 4 } });
