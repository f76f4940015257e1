import { html } from 'lit-html';

const SHOWN = 40;

const dollars = (cents) => (cents / 100).toLocaleString('en-US', { style: 'currency', currency: 'USD' });

function controlsFor(
  { id, status, amountCents, refundedCents, nextAction },
  { services: { processor }, act },
) {
  const button = (label, task) => html`<button @click=${act(task)}>${label}</button>`;
  const leftCents = amountCents - refundedCents;
  const refund = (cents) =>
    button(`Refund ${dollars(cents)}`, () =>
      processor.refundFromDashboard({
        paymentId: id,
        refundId: `panel_${refundedCents}`,
        amountCents: cents,
      }),
    );

  if (status === 'pending') return nextAction ? 'Waiting for the tenant’s approval' : 'Waiting for an answer';
  if (status === 'processing')
    return [button('Settle', () => processor.settle(id)), button('Fail', () => processor.fail(id))];
  if (status !== 'succeeded') return null;
  return [
    button('Return', () => processor.fail(id)),
    button('Return as unauthorized', () => processor.fail(id, 'unauthorized')),
    refund(Math.ceil(leftCents / 3)),
    refund(leftCents),
  ];
}

const rowFor = (payment, panel) =>
  html`<tr>
    <td>
      <b>${payment.confirmationNumber}</b>
      <div class="soft">
        ${new Date(payment.createdAt).toLocaleDateString('en-US', { dateStyle: 'medium' })}
      </div>
    </td>
    <td>
      ${payment.propertyName} · ${payment.unitLabel}
      <div class="soft">${payment.methodLabel}${payment.autopay ? ', by autopay' : ''}</div>
    </td>
    <td>
      ${dollars(payment.amountCents)}
      <div class="soft">+ ${dollars(payment.feeCents)}</div>
    </td>
    <td>${payment.failure?.returned ? 'returned' : payment.status}</td>
    <td><div class="row soft">${controlsFor(payment, panel)}</div></td>
  </tr>`;

export default {
  title: 'Payments',
  order: 2,
  async view(panel) {
    const payments = (await panel.services.stack.list('payments'))
      .filter(({ recorded }) => !recorded)
      .sort((a, b) => b.createdAt - a.createdAt);
    return html`<section>
      <h2>Latest payments</h2>
      <p class="soft">
        Each button acts at the processor, which then calls the real webhook. Left alone, a card settles
        within a second and a bank transfer after three business days.
      </p>
      <table>
        <tr>
          ${['Payment', 'For', 'Amount and fee', 'Status', 'At the processor'].map((title) => html`<th>${title}</th>`)}
        </tr>
        ${payments.slice(0, SHOWN).map((payment) => rowFor(payment, panel))}
      </table>
    </section>`;
  },
};
