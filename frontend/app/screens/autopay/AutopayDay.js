import { paysOnTime } from '@doorsill/domain/autopay/days.js';
import { describeLateness, describeOnTimeDays } from '@doorsill/domain/autopay/wording.js';
import { describeLateFee } from '@doorsill/domain/leases/lateFees.js';
import { ordinalDay } from '@doorsill/domain/words.js';
import { StyleSheet } from 'react-native';
import { Banner, Card, Section, Text } from '../../../src/components';
import { DayGrid } from '../../../src/components/form';

export function AutopayDay({
  form: {
    lease: { dueDay, lateFee },
    day,
    chooseDay,
  },
}) {
  const lateness = describeLateness({ day, dueDay });
  const feeNote = lateFee ? ` Your late fee is ${describeLateFee(lateFee)}.` : '';
  return (
    <Section label="Day of the month">
      <Card style={styles.card}>
        <DayGrid
          label="Day of the month"
          value={day}
          onChange={chooseDay}
          favour={(other) => paysOnTime({ day: other, dueDay }) && 'on time'}
        />
        <Text variant="caption">{describeOnTimeDays(dueDay)}</Text>
        {lateness && (
          <Banner
            tone="waiting"
            title={`The ${ordinalDay(day)} is ${lateness}.`}
            message={`Rent is due on the ${ordinalDay(dueDay)} of each month.${feeNote}`}
          />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ card: { gap: 8, paddingVertical: 12 } });
