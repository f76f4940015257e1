// Each file in sections/ exports `{ title, order, view({ services, act }) }` and becomes a tab.
import { html, render } from 'lit-html';
import { connectServices } from '../rpc.js';

const REFRESH_MS = 2000;

const services = connectServices('');
const files = await (await fetch('sections.json')).json();
const load = async (file) => ({
  hash: `#${file.replace('.js', '')}`,
  ...(await import(`./sections/${file}`)).default,
});
const sections = (await Promise.all(files.map(load))).sort((a, b) => a.order - b.order);
const status = { busy: false, problem: null };

/** Makes a click or submit handler. On a form, `task` gets the fields by name. */
const act = (task) => async (event) => {
  event.preventDefault();
  const fields =
    event.target instanceof HTMLFormElement ? Object.fromEntries(new FormData(event.target)) : {};
  Object.assign(status, { busy: true, problem: null });
  draw();
  try {
    await task(fields);
  } catch (error) {
    status.problem = error.message;
  }
  status.busy = false;
  draw();
};

async function draw() {
  const current = sections.find(({ hash }) => hash === location.hash) ?? sections[0];
  const tab = (section) =>
    html`<a href=${section.hash} aria-current=${section === current}>${section.title}</a>`;
  const alert = (text) => html`<p role="alert">${text}</p>`;
  const view = await current.view({ services, act }).catch((error) => alert(error.message));
  render(
    html`<header>
        <h1>Doorsill control panel</h1>
        <nav>${sections.map(tab)}</nav>
      </header>
      ${status.busy ? html`<p role="status">Working…</p>` : null}
      <main ?inert=${status.busy}>${status.problem && alert(status.problem)} ${view}</main>`,
    document.body,
  );
}

addEventListener('hashchange', draw);
setInterval(draw, REFRESH_MS);
draw();
