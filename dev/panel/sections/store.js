import { html } from 'lit-html';

const OUTCOMES = { active: 'Succeeds', cancelled: 'Is cancelled', failed: 'Fails', pending: 'Stays pending' };

const CHANGES_BY_STATUS = {
  pending: { approve: 'Approve', decline: 'Decline' },
  active: { renew: 'Renew now', cancel: 'Cancel renewal', lapse: 'Lapse now' },
  lapsed: { renew: 'Renew now' },
  declined: {},
};

export default {
  title: 'App store',
  order: 5,
  async view({ services, act }) {
    const [{ nextOutcome, purchases }, users] = await Promise.all([
      services.store.overview(),
      services.stack.list('users'),
    ]);
    const buttons = (labels, choose) =>
      Object.entries(labels).map(
        ([value, label]) => html`<button @click=${act(() => choose(value))}>${label}</button>`,
      );
    const row = ({ storeId, buyerId, status, activeUntil, renews }) =>
      html`<tr>
        <td>${users.find(({ id }) => id === buyerId)?.displayName ?? 'A deleted account'}</td>
        <td>${status}${renews ? ', renews' : ''}</td>
        <td>${activeUntil ? new Date(activeUntil).toLocaleString('en-US') : ''}</td>
        <td>
          <div class="row">
            ${buttons(CHANGES_BY_STATUS[status], (what) => services.store.change(storeId, what))}
          </div>
        </td>
      </tr>`;

    return html`<section>
        <h2>The next purchase ${OUTCOMES[nextOutcome].toLowerCase()}</h2>
        <div class="row">${buttons(OUTCOMES, services.store.setNextOutcome)}</div>
      </section>
      <section>
        <h2>Subscriptions</h2>
        <table>
          <tr>
            <th>Landlord</th>
            <th>State</th>
            <th>Paid until</th>
            <th>Change</th>
          </tr>
          ${purchases.map(row)}
        </table>
      </section>`;
  },
};
