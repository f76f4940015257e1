import { screen } from '@testing-library/react-native';
import { launchApp } from './support/launchApp';

const tabsOf = async (role) => {
  await launchApp({ uid: 'sam', records: { 'users/sam': { displayName: 'Sam Lee', roles: [role] } } });
  return screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel);
};

test('a tenant and a landlord each get their own tabs', async () => {
  expect(await tabsOf('tenant')).toEqual(['Repairs', 'Messages', 'Home', 'Payments', 'Documents']);
  screen.unmount();
  expect(await tabsOf('landlord')).toEqual(['Repairs', 'Messages', 'Home', 'Properties', 'Documents']);
});
