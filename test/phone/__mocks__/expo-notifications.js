export * from '../support/fakeNotifications';
