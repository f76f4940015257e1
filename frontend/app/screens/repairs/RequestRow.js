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

/** A refused request shows its description too, so that the words can be copied before it is discarded. */
function UnsentRequestRow({ request }) {
  const { outboxItem, description } = request;
  return (
    <RequestHeading request={request}>
      {outboxItem.state === 'refused' && description !== '' && (
        <Text variant="caption" tone="text" selectable>
          {description}
        </Text>
      )}
      <OutboxStatus item={outboxItem} />
    </RequestHeading>
  );
}

export function RequestRow({ request, detail = CATEGORY_LOOKS[request.category].label }) {
  const { navigate } = useNavigation();
  const today = useToday();
  if (request.outboxItem) return <UnsentRequestRow request={request} />;

  return (
    <RequestHeading
      request={request}
      lines={2}
      detail=""
      accessory={false}
      onPress={() => navigate('Request', { requestId: request.id })}
    >
      <View style={styles.about}>
        <Text variant="caption" numberOfLines={2} style={styles.detail}>
          {detail}
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={1.4}>
          {recentMoment(request.updatedAt, today)}
        </Text>
      </View>
      <View style={styles.chips}>
        <Chip {...(request.stillAProblem ? STILL_A_PROBLEM : STATUSES.request[request.status])} />
        {request.open && request.urgency === 'urgent' && <Chip {...URGENCY_LOOKS.urgent} />}
      </View>
    </RequestHeading>
  );
}

/** A landlord needs to know where, more than what kind. */
export function PlacedRequestRow({ request }) {
  const { data: lease } = useLease(request.leaseId);
  return <RequestRow request={request} detail={lease && placeOf(lease)} />;
}

const styles = StyleSheet.create({
  about: { flexDirection: 'row', gap: 8 },
  detail: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 5 },
});
