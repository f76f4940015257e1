/** The adapters that the app gets under test. A test sets the methods that it needs. */
export const adapters = {
  firebase: {},
  clock: { now: () => Date.parse('2027-01-29T15:00:00Z'), onChange: () => () => {} },
  paymentGateway: {},
  billing: {},
  push: { register: async () => null, onReceive: () => () => {}, schedule: async () => {} },
  mediaStore: {},
};

export default () => adapters;
