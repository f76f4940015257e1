import { html } from 'lit-html';

export default {
  title: 'Clock',
  order: 3,
  async view({ services, act }) {
    const now = await services.clock.now();
    const move = act(async ({ moment }) => {
      const target = new Date(moment).getTime();
      if (target <= now)
        throw new Error('The clock only moves forward. To start over, run npm start -- --fresh.');
      await services.stack.travelTo(target);
    });

    return html`<section>
      <h2>It is ${new Date(now).toLocaleString('en-US', { dateStyle: 'full', timeStyle: 'short' })}</h2>
      <p class="soft">
        Moving the clock lives through the days between: invoices are issued, autopay runs, reminders go out
        and bank transfers settle. Open apps follow it.
      </p>
      <form @submit=${move}>
        <label>Move to <input name="moment" type="datetime-local" required /></label>
        <button>Move the clock</button>
        <button type="button" @click=${act(() => services.stack.passTime())}>Run the sweep now</button>
      </form>
    </section>`;
  },
};
