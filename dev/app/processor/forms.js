// What is typed goes straight to the local processor, which checks it. None of it reaches the app or its server.
import {
  TEST_BANKS,
  TEST_CARDS,
  TEST_DEPOSIT_CODE,
  TEST_ROUTING_NUMBER,
} from '../../services/processor/testNumbers.js';
import { services } from '../launcherLink.js';

const { processor } = services;

const samplesOf = (table, fill) =>
  Object.values(table).map(({ title, number }) => ({ title, values: fill(number) }));

const digits = (name, label) => ({ name, label, inputMode: 'numeric' });

const BANK_FIELDS = [
  { name: 'holder', label: 'Name on the account' },
  digits('routingNumber', 'Routing number'),
  digits('accountNumber', 'Account number'),
];

const bankSamples = (table) =>
  samplesOf(table, (accountNumber) => ({
    holder: 'Test Holder',
    routingNumber: TEST_ROUTING_NUMBER,
    accountNumber,
  }));

const NEW_METHOD = { title: 'Add a payment method', tabs: { bank: 'Bank account', card: 'Card' } };

export const FORMS = {
  card: {
    ...NEW_METHOD,
    fields: [
      digits('number', 'Card number'),
      { ...digits('expiry', 'Expiry'), placeholder: 'MM/YY', half: true },
      { ...digits('securityCode', 'Security code'), half: true },
    ],
    samples: samplesOf(TEST_CARDS, (number) => ({ number, expiry: '12/34', securityCode: '123' })),
    buttons: [{ label: 'Save card' }],
    send: ({ clientSecret }, values) => processor.enterCard(clientSecret, values),
  },
  bank: {
    ...NEW_METHOD,
    note: 'By saving, you allow debits from this account for the payments that you confirm or schedule.',
    fields: BANK_FIELDS,
    samples: bankSamples(TEST_BANKS),
    buttons: [{ label: 'Save bank account' }],
    send: ({ clientSecret }, values) => processor.enterBank(clientSecret, values),
  },
  deposit: {
    title: 'Verify your bank account',
    note: 'We sent 1¢ to the account. Enter the six-character code beside it on your statement.',
    fields: [{ name: 'code', label: 'Deposit code', autoCapitalize: 'characters' }],
    samples: [{ title: TEST_DEPOSIT_CODE, values: { code: TEST_DEPOSIT_CODE } }],
    buttons: [{ label: 'Verify account' }],
    send: ({ clientSecret, methodId }, values) =>
      processor.enterDepositCode(clientSecret, { ...values, methodId }),
  },
  check: {
    title: 'Is this payment yours?',
    note: 'Your bank asks before it lets this card be charged.',
    buttons: [
      { label: 'Approve payment', values: { approved: true } },
      { label: 'Reject payment', values: { approved: false }, quiet: true },
    ],
    send: ({ clientSecret }, values) => processor.answerCheck(clientSecret, values),
  },
  payouts: {
    title: 'Where should rent go?',
    fields: BANK_FIELDS,
    samples: bankSamples([
      { ...TEST_BANKS.bank, title: 'Approved' },
      { ...TEST_BANKS.unverifiedBank, title: 'Goes to review' },
    ]),
    buttons: [{ label: 'Save payout account' }],
    send: ({ clientSecret }, values) => processor.enterPayoutDetails(clientSecret, values),
  },
};
