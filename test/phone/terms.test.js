import { fireEvent, screen } from '@testing-library/react-native';
import { paperLease, paymentOf } from '../support/paperLease';
import { lease as parties } from '../support/samplePapers';
import { server } from './support/fakeServer';
import { launchApp, openScreen, settle } from './support/launchApp';

const leaseId = 'lease';
const fee = { id: 'late', kind: 'late_fee', label: 'Late fee', dueDate: '2026-12-07', amountCents: 5000 };
const deposit = { ...fee, id: 'lease_deposit', kind: 'deposit', label: 'Deposit', amountCents: 200000 };

const paper = paperLease({
  ...parties,
  savedOn: '2026-12-01',
  endDate: '2026-12-31',
  propertyType: 'apartment',
  memberIds: ['rosa', 'maya'],
  rentChanges: [],
  deposit: { amountCents: 200000, settlement: null },
});
paper.post('2026-12-07', (journal) => {
  journal.charge(deposit);
  journal.settle(paymentOf('first', 350000));
  journal.charge(fee);
});

async function openAsLandlord(action, ...route) {
  const sent = jest.fn();
  const records = {
    'users/rosa': { displayName: 'Rosa Alvarez', roles: ['landlord'] },
    'properties/alder': { name: 'Alder Court', timeZone: parties.timeZone },
    'units/2b': { label: '2B' },
    'leases/lease': paper.lease,
    'invoices/late': { ...paper.invoices.late, leaseId },
  };
  await launchApp({ uid: 'rosa', records, actions: { [`leases.${action}`]: sent } });
  await openScreen(...route);
  return sent;
}

async function press(role, ...names) {
  for (const name of names) {
    fireEvent.press(await screen.findByRole(role, { name }));
    await settle();
  }
}

const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

test('a lease is saved with a deposit, a late fee and an opening balance, and no invite', async () => {
  const sent = await openAsLandlord('create', 'NewLease', { propertyId: 'alder', unitId: '2b' });
  sent.mockImplementation(({ id }) => server.put(`leases/${id}`, paper.lease));
  type('Monthly rent', '1500');
  await press('button', /^Deposit, late fee/);
  type('Security deposit', '2000');
  type('Opening balance', '75.5');
  await press('radio', /Percent/);
  type('Of unpaid rent', '2.5');
  expect(screen.getByLabelText('Of unpaid rent')).toHaveProp('inputMode', 'decimal');
  await press('switch', /won’t use the app/);
  type('Tenant’s name', 'Walter Brandt');
  await press('button', 'Save lease');

  expect(sent.mock.lastCall[0]).toMatchObject({
    contact: null,
    tenantName: 'Walter Brandt',
    depositCents: 200000,
    openingBalanceCents: 7550,
    lateFee: { kind: 'percent', graceDays: 5, basisPoints: 250 },
  });
  expect(screen.getByTestId('deposit')).toHaveTextContent('$2,000.00');
});

test('a late fee is set', async () => {
  const sent = await openAsLandlord('setLateFee', 'LateFee', { leaseId });
  await press('radio', /Flat fee/);
  type('Fee', '50');
  expect(screen.getByText(/Check the largest fee/)).toBeOnTheScreen();
  await press('button', 'Save late fee');
  expect(sent).toHaveBeenCalledWith({ leaseId, lateFee: { kind: 'flat', graceDays: 5, amountCents: 5000 } });
});

test('the open late fee is the one offered for waiving', async () => {
  const sent = await openAsLandlord('waiveLateFee', 'WaiveLateFee', { leaseId });
  await press('button', 'Waive fee', 'Yes, waive it');
  expect(sent).toHaveBeenCalledWith({ leaseId, invoiceId: 'late' });
});

test('a settlement sends its deductions and the figure that was shown', async () => {
  const sent = await openAsLandlord('settleDeposit', 'Lease', { leaseId });
  await press('button', /Time to settle it/, 'Add a deduction', 'Add a deduction');
  type('Deduction 2', 'Window');
  type('Amount 2', '300');
  await press('button', 'Remove deduction 1', 'Settle deposit', 'Yes, settle it');

  expect(sent.mock.lastCall[0]).toMatchObject({
    deductions: [{ label: 'Window', amountCents: 30000 }],
    returnedCents: 200000 - 5000 - 30000,
  });
});
