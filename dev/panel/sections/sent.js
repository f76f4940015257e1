import { html } from 'lit-html';

const SHOWN = 30;
const CHANNELS = { mail: 'Email', sms: 'SMS', push: 'Push' };
const WEB_ADDRESS = /(https?:\/\/\S*[^\s.,])/;
const BUBBLE = `max-width:440px;margin:8px 0 0;padding:12px 16px;border-radius:18px;
  background:light-dark(#eef2f8,#1d2534);white-space:pre-line;overflow-wrap:anywhere`;

const filter = { person: '', channel: '' };

const withLinks = (text) =>
  text
    .split(WEB_ADDRESS)
    .map((part, index) => (index % 2 ? html`<a href=${part} target="_blank">${part}</a>` : part));

function fitToContent({ target: frame }) {
  frame.style.height = `${frame.contentDocument.documentElement.offsetHeight}px`;
}

const AS_READ = {
  mail: ({ subject, html: page }) =>
    html`<p style="margin:4px 0 8px"><b>${subject}</b></p>
      <iframe
        title=${subject}
        sandbox="allow-same-origin allow-popups allow-popups-to-escape-sandbox"
        srcdoc=${page.replace('<head>', '<head><base target="_blank">')}
        style="width:100%;max-width:560px;border:0;border-radius:12px"
        @load=${fitToContent}
      ></iframe>`,
  sms: ({ text }) => html`<p style=${BUBBLE}>${withLinks(text)}</p>`,
  push: ({ title, body }) => html`<p style=${BUBBLE}><b>${title}</b><br />${body}</p>`,
};

/** The addresses and tokens of the people whom the filter names. An invited person has only an address. */
function addressesWanted(users, devices) {
  const wanted = filter.person.trim().toLowerCase();
  if (!wanted) return null;
  const tokensOf = ({ id }) => devices.filter(({ userId }) => userId === id).map(({ token }) => token);
  return users
    .filter((user) => [user.displayName, user.email, user.phone].join(' ').toLowerCase().includes(wanted))
    .flatMap((user) => [user.email, user.phone, ...tokensOf(user)])
    .concat(wanted);
}

async function latestMessages(services, addresses) {
  const latestOf = async (channel) =>
    (await services[channel].latest(SHOWN, addresses)).map((message) => ({ ...message, channel }));
  const lists = await Promise.all((filter.channel ? [filter.channel] : Object.keys(CHANNELS)).map(latestOf));
  return lists
    .flat()
    .sort((a, b) => b.sentAt - a.sentAt)
    .slice(0, SHOWN);
}

async function faultSwitches({ services, act }, devices, nameOf) {
  const toggle = (label, on, set) =>
    html`<label><input type="checkbox" .checked=${on} @change=${act(() => set(!on))} /> ${label}</label>`;
  const outage = async ([channel, name]) =>
    toggle(`${name} is down`, await services[channel].isDown(), services[channel].setDown);
  const deadTokens = await services.push.deadTokens();
  const deadToken = ({ token, userId }) =>
    toggle(`${nameOf(userId)}’s token …${token.slice(-4)} is dead`, deadTokens.includes(token), (dead) =>
      services.push.setDead(token, dead),
    );

  return html`<section>
    <h2>Faults</h2>
    <div class="row">
      ${await Promise.all(Object.entries(CHANNELS).map(outage))} ${devices.map(deadToken)}
    </div>
    <p class="soft">The sweep retries a channel that was down. A dead token is dropped at its next push.</p>
  </section>`;
}

function messageCard(message, nameOf) {
  const heading = `${CHANNELS[message.channel]} to ${message.to ?? nameOf(message.data.userId)}`;
  const moment = new Date(message.sentAt).toLocaleString('en-US', {
    dateStyle: 'medium',
    timeStyle: 'short',
  });
  return html`<article
    aria-label=${heading}
    style="margin-top:16px;padding-top:12px;border-top:1px solid var(--line)"
  >
    <div class="soft">${heading} · ${moment}</div>
    ${AS_READ[message.channel](message)}
  </article>`;
}

export default {
  title: 'Mail, SMS and push',
  order: 0,
  async view({ services, act }) {
    const [users, devices] = await Promise.all(['users', 'devices'].map((name) => services.stack.list(name)));
    const nameOf = (userId) => users.find(({ id }) => id === userId)?.displayName ?? 'a deleted account';
    const messages = await latestMessages(services, addressesWanted(users, devices));

    return html`${await faultSwitches({ services, act }, devices, nameOf)}
      <section>
        <h2>Sent so far, newest first</h2>
        <form @submit=${act((fields) => Object.assign(filter, fields))}>
          <input
            name="person"
            type="search"
            aria-label="Recipient"
            placeholder="Name, email or phone"
            value=${filter.person}
          />
          <select name="channel" aria-label="Channel">
            ${Object.entries({ '': 'Every channel', ...CHANNELS }).map(
              ([value, name]) =>
                html`<option value=${value} ?selected=${value === filter.channel}>${name}</option>`,
            )}
          </select>
          <button>Filter</button>
        </form>
        ${messages.length > 0 ? messages.map((message) => messageCard(message, nameOf)) : html`<p class="soft">Nothing has been sent.</p>`}
      </section>`;
  },
};
