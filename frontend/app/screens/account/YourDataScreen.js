import { Screen } from '../../../src/components';
import { fact, FactList } from './FactList';
import { legalPages } from './legalPages';

const NEVER = [
  fact(
    'card-outline',
    'Card and bank numbers',
    'You type them into the payment processor’s own sheet, and they stay there.',
  ),
  fact('finger-print', 'Your face or fingerprint', 'Your phone checks them, and tells us only yes or no.'),
];

const PRIVATE = [
  fact(
    'mail-outline',
    'Email and mobile number',
    'For signing in and for notices. A landlord sees only the address they sent an invite to.',
  ),
  fact(
    'wallet-outline',
    'Payment methods and autopay',
    'A label such as “Visa •• 4242”, a card’s expiry, and why a payment failed.',
  ),
  fact(
    'notifications-outline',
    'Notices and devices',
    'Your inbox, what you chose to hear about, and where to send pushes.',
  ),
];

const SHARED = [
  fact('person-outline', 'Your name', 'As you write it in your profile.'),
  fact('receipt-outline', 'Rent and payments', 'Invoices, amounts, fees, dates and confirmation numbers.'),
  fact(
    'chatbubbles-outline',
    'Messages, repairs and documents',
    'With their photos. A unit’s next tenant sees none of them.',
  ),
];

const ON_DEVICE = [
  fact(
    'cloud-offline-outline',
    'A copy for when you’re offline',
    'Your balance, history, opened documents and anything unsent. Signing out erases it.',
  ),
];

export const YourDataScreen = () => (
  <Screen title="What Doorsill keeps">
    <FactList label="Never kept" tone="good" rows={NEVER} />
    <FactList label="Shown only to you" rows={PRIVATE} />
    <FactList label="Shared with those on your lease" tone="underWay" rows={SHARED} />
    <FactList label="On this device" tone="soft" rows={ON_DEVICE} />
    <FactList label="In full" tone="soft" rows={legalPages()} />
  </Screen>
);
