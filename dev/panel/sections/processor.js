import { html } from 'lit-html';

const FAULTS = {
  webhooks: [
    'Webhooks',
    {
      normal: 'Arrive once',
      duplicate: 'Arrive twice',
      early: 'Beat the reply',
      late: 'Come two hours late',
      reordered: 'Come late, newest first',
      lost: 'Are lost',
    },
  ],
  calls: [
    'Charge calls',
    { normal: 'Are answered', lostReply: 'Lose their reply', unreachable: 'Never arrive' },
  ],
  settling: ['Payments settle', { normal: 'By themselves', held: 'Only by hand' }],
};

const PAYOUT_STATES = {
  ready: 'Ready',
  not_started: 'Not set up',
  in_review: 'In review',
  restricted: 'Paused',
};

const SCHEDULES = {
  standard: { label: 'Standard: card 2.9% + 30¢; bank 0.8%, at most $5', rates: {} },
  higher: {
    label: 'Higher: card 3.2% + 30¢; bank 1%, at most $7',
    rates: {
      card: { basisPoints: 320, fixedCents: 30, capCents: null },
      bank: { basisPoints: 100, fixedCents: 0, capCents: 700 },
    },
  },
  lower: {
    label: 'Lower: card 2.5% + 25¢; bank 0.5%, at most $3',
    rates: {
      card: { basisPoints: 250, fixedCents: 25, capCents: null },
      bank: { basisPoints: 50, fixedCents: 0, capCents: 300 },
    },
  },
};

function scheduleInForce(settings) {
  const stored = settings.find(({ id }) => id === 'feeSchedule');
  const matches = (name) => SCHEDULES[name].rates.card?.basisPoints === stored?.card.basisPoints;
  return Object.keys(SCHEDULES).find(matches) ?? 'standard';
}

export default {
  title: 'Processor',
  order: 2.5,
  async view({ services: { processor, stack }, act }) {
    const [faults, settings, users] = await Promise.all([
      processor.getFaults(),
      stack.list('settings'),
      stack.list('users'),
    ]);
    const landlords = users.filter(({ roles }) => roles.includes('landlord'));
    const accounts = await Promise.all(landlords.map(({ id }) => processor.openPayoutAccount(id)));

    const setting = (title, labels, current, set) =>
      html`<tr>
        <th>${title}</th>
        <td class="row">
          ${Object.entries(labels).map(
            ([value, label]) =>
              html`<button aria-pressed=${value === current} @click=${act(() => set(value))}>
                ${value === current ? '✓' : ''} ${label}
              </button>`,
          )}
        </td>
      </tr>`;
    const group = (title, note, rows) =>
      html`<section>
        <h2>${title}</h2>
        <p class="soft">${note}</p>
        <table>
          ${rows}
        </table>
      </section>`;

    const faultRows = Object.entries(FAULTS).map(([name, [title, labels]]) =>
      setting(title, labels, faults[name], (value) => processor.setFaults({ [name]: value })),
    );
    const scheduleLabels = Object.fromEntries(
      Object.entries(SCHEDULES).map(([name, { label }]) => [name, label]),
    );
    const feeRow = setting('Schedule', scheduleLabels, scheduleInForce(settings), (name) =>
      stack.changeFees(SCHEDULES[name].rates),
    );
    const payoutRows = landlords.map(({ id, displayName }, index) =>
      setting(displayName, PAYOUT_STATES, accounts[index].status, (status) =>
        processor.setPayoutStatus(id, status),
      ),
    );

    return [
      group('Faults', 'Move the clock on to see the sweep mend what they leave behind.', faultRows),
      group('Fees', 'Change them while the Pay screen is open to see a confirm refused.', feeRow),
      group('Payouts', 'Tenants can pay only a landlord who is ready.', payoutRows),
    ];
  },
};
