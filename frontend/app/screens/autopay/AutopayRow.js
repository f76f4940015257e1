import { nextCharges } from '@doorsill/domain/autopay/charges.js';
import { STOP_REASONS, stoppedByItself } from '@doorsill/domain/autopay/stopReasons.js';
import { formatDate } from '@doorsill/domain/calendar/format.js';
import { formatMoney } from '@doorsill/domain/money/format.js';
import { useNavigation } from '@react-navigation/native';
import { Row } from '../../../src/components';
import { useAutopay } from '../../../src/hooks/autopay/useAutopay';
import { useToday } from '../../../src/hooks/useClock';

function describeNext([next], today) {
  if (!next) return 'It has no more rent to pay';
  if (next.skipped) return `${next.label} is skipped: pay it yourself`;
  const when = next.runDate === today ? 'today' : `on ${formatDate(next.runDate)}`;
  return `${formatMoney(next.amountCents)} plus the fee ${when}`;
}

function summarise({ data: autopay, error }, lease, today) {
  if (autopay === undefined)
    return { title: 'Autopay', detail: error ? 'We couldn’t check it' : 'Checking…' };
  if (autopay?.enabled)
    return {
      tone: 'good',
      title: 'Autopay is on',
      detail: describeNext(nextCharges(lease, autopay, today), today),
    };

  const off = { title: 'Autopay is off', detail: 'Turn it on and rent pays itself' };
  if (lease.status === 'ended') return { ...off, tone: 'soft', detail: STOP_REASONS.lease_ended() };
  if (!stoppedByItself(autopay)) return off;
  return { ...off, tone: 'waiting', detail: STOP_REASONS[autopay.stopReason](autopay.methodLabel) };
}

export function AutopayRow({ lease }) {
  const { navigate } = useNavigation();
  const summary = summarise(useAutopay(lease.id), lease, useToday(lease.timeZone));
  return <Row icon="repeat" {...summary} onPress={() => navigate('Autopay', { leaseId: lease.id })} />;
}
