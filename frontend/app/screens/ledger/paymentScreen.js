import { placeOf } from '@doorsill/domain/words.js';
import { WhenLoaded } from '../../../src/components/WhenLoaded';
import { useReceivedPayment } from '../../../src/hooks/ledger/useReceivedPayment';

/** The screen for a `Body` that starts from the `payment` behind the route's ledger entry, and its `lease`. */
export const paymentScreen = (title, Body) =>
  function PaymentScreen({ route }) {
    const { entryId } = route.params;
    return (
      <WhenLoaded title={title} from={useReceivedPayment(entryId)} what="this payment" block>
        {(data) => (
          <Body key={entryId} bar={{ title, subtitle: placeOf(data.lease) }} entryId={entryId} {...data} />
        )}
      </WhenLoaded>
    );
  };
