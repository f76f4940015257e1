import { recentMoment } from '@doorsill/domain/calendar/recent.js';
import { placeOf } from '@doorsill/domain/words.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Chip, Row, Text } from '../../../src/components';
import { OutboxStatus } from '../../../src/components/OutboxStatus';
import { CATEGORY_LOOKS, STILL_A_PROBLEM, URGENCY_LOOKS } from '../../../src/config/repairs';
import { STATUSES } from '../../../src/config/statuses';
import { useToday } from '../../../src/hooks/useClock';
import { useLease } from '../../../src/hooks/useLease';

/** A row with the request's title beside its category's tile. */
export function RequestHeading({ request, ...row }) {
  const { label, icon, tone } = CATEGORY_LOOKS[request.category];
  return <Row icon={icon} tone={tone} title={request.title} detail={label} {...row} />;
}

export function RequestRow({ request, ...row }) {
  const { navigate } = useNavigation();
  const today = useToday();

  if (request.outboxItem) {
    return (
      <RequestHeading request={request} lines={2}>
        <OutboxStatus item={request.outboxItem} />
      </RequestHeading>
    );
  }
  return (
    <RequestHeading
      request={request}
      lines={2}
      onPress={() => navigate('Request', { requestId: request.id })}
      {...row}
    >
      <View style={styles.standing}>
        <Chip {...(request.stillAProblem ? STILL_A_PROBLEM : STATUSES.request[request.status])} />
        {request.open && request.urgency === 'urgent' && <Chip {...URGENCY_LOOKS.urgent} />}
        <Text variant="caption">{recentMoment(request.updatedAt, today)}</Text>
      </View>
    </RequestHeading>
  );
}

/** A landlord needs to know where, more than what kind. */
export function PlacedRequestRow({ request }) {
  const { data: lease } = useLease(request.leaseId);
  return <RequestRow request={request} {...(lease && { detail: placeOf(lease) })} />;
}

const styles = StyleSheet.create({
  standing: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6, marginTop: 5 },
});
