import { placeOf } from '@doorsill/domain/words.js';
import { WhenLoaded } from '../../../src/components/WhenLoaded';
import { useLease } from '../../../src/hooks/useLease';

/** The screen for a `Form` that starts from the route's `lease`. `bar` holds its top bar's words. */
export const leaseFormScreen = (title, Form) =>
  function LeaseFormScreen({ route }) {
    return (
      <WhenLoaded title={title} from={useLease(route.params.leaseId)} what="this lease">
        {(lease) => <Form key={lease.id} bar={{ title, subtitle: placeOf(lease) }} lease={lease} />}
      </WhenLoaded>
    );
  };
