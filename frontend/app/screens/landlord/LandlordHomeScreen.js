import { Loaded, Screen } from '../../../src/components';
import { useBooks } from '../../../src/hooks/landlord/useBooks';
import { useSetup } from '../../../src/hooks/landlord/useSetup';
import { usePortfolioSize } from '../../../src/hooks/properties/useProperties';
import { PushPrompt } from '../notices/PushPrompt';
import { PayoutNotice } from '../payments/PayoutNotice';
import { OpenRequests } from '../repairs/OpenRequests';
import { Checklist } from './Checklist';
import { LateLeases } from './LateLeases';
import { MonthBlock } from './MonthBlock';
import { RentChart } from './RentChart';

function Overview({ books, setup }) {
  if (!setup.lease) return <Checklist setup={setup} />;
  return (
    <>
      {setup.hasTenant && <PayoutNotice />}
      <MonthBlock books={books} />
      {!setup.hasTenant && <Checklist setup={setup} />}
      <PushPrompt />
      <LateLeases books={books} />
      <OpenRequests />
      <RentChart books={books} />
    </>
  );
}

export function LandlordHomeScreen() {
  const books = useBooks();
  return (
    <Screen tab title="Doorsill" subtitle={usePortfolioSize()}>
      <Loaded from={useSetup(books)} what="your figures" block>
        {(setup) => <Overview books={books} setup={setup} />}
      </Loaded>
    </Screen>
  );
}
