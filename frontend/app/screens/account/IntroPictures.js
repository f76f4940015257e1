import { feeCents } from '@doorsill/domain/money/fees.js';
import { Chip, Fact, Row, RowCard } from '../../../src/components';

const RENT_CENTS = 150_000;
const FEE_CENTS = feeCents(RENT_CENTS, 'bank');

const paid = <Chip label="Paid" tone="good" icon="checkmark-circle" />;

export const FeePicture = () => (
  <RowCard>
    <Fact label="Rent" cents={RENT_CENTS} />
    <Fact label="Bank fee" cents={FEE_CENTS} />
    <Fact label="Total" cents={RENT_CENTS + FEE_CENTS} total />
  </RowCard>
);

export const AutopayPicture = () => (
  <RowCard>
    <Row
      icon="notifications-outline"
      tone="waiting"
      title="Rent is due in 3 days"
      detail="A reminder, in good time"
    />
    <Row icon="repeat-outline" title="Autopay" detail="On the 1st" accessory={paid} />
  </RowCard>
);

export const LandlordPicture = () => (
  <RowCard>
    <Row icon="business-outline" title="Unit 2B" detail="This month" accessory={paid} />
    <Row
      icon="construct-outline"
      tone="underWay"
      title="Dripping faucet"
      detail="The plumber comes Tuesday"
    />
  </RowCard>
);
