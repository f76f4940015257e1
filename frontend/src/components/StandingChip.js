import { standingOf } from '@doorsill/domain/ledger/standing.js';
import { counted } from '@doorsill/domain/words.js';
import { useToday } from '../hooks/useClock';
import { Chip } from './Chip';

const LOOKS = {
  late: (days) => ({ label: `${counted(days, 'day')} late`, tone: 'bad', icon: 'alert-circle' }),
  due: (days) => ({
    label: ['Due today', 'Due tomorrow'][days] ?? `Due in ${days} days`,
    tone: 'waiting',
    icon: 'time',
  }),
  on_its_way: () => ({ label: 'On its way', tone: 'underWay', icon: 'sync' }),
  paid_up: () => ({ label: 'Paid up', tone: 'good', icon: 'checkmark-circle' }),
};

export function StandingChip({ lease }) {
  const { state, days } = standingOf(lease, useToday(lease.timeZone));
  return <Chip {...LOOKS[state](days)} />;
}
