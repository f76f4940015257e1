import { placeOf } from '@doorsill/domain/words.js';
import { StyleSheet, View } from 'react-native';
import { Banner, Card, Chip, Loaded, Screen, Text } from '../../../src/components';
import { PhotoStrip } from '../../../src/components/photos/PhotoStrip';
import { URGENCY_LOOKS } from '../../../src/config/repairs';
import { useRequest } from '../../../src/hooks/repairs/useRequest';
import { RequestActions } from './RequestActions';
import { RequestHeading } from './RequestRow';
import { Timeline } from './Timeline';
import { Tracker } from './Tracker';

const SHORT_TITLE = 24;

function afterStillAProblem({ reopened }, isLandlord) {
  if (reopened)
    return `It has been reopened once already, so more work needs a new request${isLandlord ? ' from your tenant' : ''}.`;
  return isLandlord
    ? 'Reopen the request to track the rest of the work.'
    : 'Your landlord has been told, and can reopen it.';
}

/** The urgency stands beside a short title, and under a long one that needs the whole width. */
function Heading({ request }) {
  const urgency = <Chip {...URGENCY_LOOKS[request.urgency]} />;
  return (
    <View style={styles.heading}>
      {request.title.length <= SHORT_TITLE ? (
        <RequestHeading request={request} trailing={urgency} />
      ) : (
        <RequestHeading request={request}>
          <View style={styles.under}>{urgency}</View>
        </RequestHeading>
      )}
    </View>
  );
}

function Details({ request, lease, isLandlord }) {
  return (
    <>
      <Tracker status={request.status} />
      {request.stillAProblem && (
        <Banner
          tone="waiting"
          icon="alert-circle-outline"
          title="Reported as still a problem."
          message={afterStillAProblem(request, isLandlord)}
        />
      )}
      <Card>
        <Heading request={request} />
        {request.description !== '' && <Text selectable>{request.description}</Text>}
        {request.photoKeys.length > 0 && <PhotoStrip photoKeys={request.photoKeys} />}
      </Card>
      <Timeline request={request} lease={lease} />
    </>
  );
}

export function RequestScreen({ route: { params } }) {
  const found = useRequest(params.requestId);
  const { data } = found;
  return (
    // A tapped notice can put another request here, and a half-written note must not follow it.
    <Screen
      key={params.requestId}
      title="Repair request"
      subtitle={data && placeOf(data.lease)}
      offlineNote="Updating a request needs a connection."
      footer={data && <RequestActions {...data} />}
    >
      <Loaded from={found} what="this request">
        {() => <Details {...data} />}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { marginVertical: -11 },
  under: { alignItems: 'flex-start', marginTop: 5 },
});
