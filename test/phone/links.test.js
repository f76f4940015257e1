import { act, screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { Linking } from 'react-native';
import { watchLogin } from '../../frontend/src/stores/session';
import { server } from './support/fakeServer';
import { launchApp } from './support/launchApp';

const records = { 'users/sam': { displayName: 'Sam Lee', roles: ['tenant'], email: 'sam@example.com' } };

const tapLink = (url) => act(async () => Linking.addEventListener.mock.lastCall[1]({ url }));

async function signIn() {
  await screen.findByText('Welcome back');
  server.uid = 'sam';
  await act(watchLogin);
}

test('a link that starts the app opens its screen after the sign-in', async () => {
  getLinkingURL.mockReturnValueOnce('doorsill://notifications');
  await launchApp({ records });
  await signIn();

  expect(await screen.findByRole('heading', { name: 'Notifications' })).toBeOnTheScreen();
});

test('a link reaches the running app while signed out, and one to a tab waits too', async () => {
  await launchApp({ records });
  await tapLink('doorsill://reset-password/sam/secret');
  expect(await screen.findByLabelText('New password')).toBeOnTheScreen();

  await tapLink('doorsill://documents');
  await signIn();
  expect(await screen.findByRole('tab', { name: 'Documents', selected: true })).toBeOnTheScreen();
});
