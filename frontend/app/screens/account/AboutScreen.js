import Constants from 'expo-constants';
import { Screen } from '../../../src/components';
import { fact, FactList } from './FactList';
import { Heading } from './Heading';
import { legalPages } from './legalPages';

const PROMISES = [
  fact('pricetag-outline', 'The exact fee, first', 'You see the fee and the total before you confirm.'),
  fact(
    'checkmark-done-outline',
    'Never charged twice',
    'A second tap or a lost signal can’t repeat a payment.',
  ),
  fact('business-outline', 'The full rent arrives', 'Nothing is taken out of what a landlord is owed.'),
];

export const AboutScreen = () => (
  <Screen title="About">
    <Heading title="Doorsill">Version {Constants.expoConfig?.version}</Heading>
    <FactList label="What you can count on" tone="good" rows={PROMISES} />
    <FactList label="Legal" tone="soft" rows={legalPages()} />
  </Screen>
);
