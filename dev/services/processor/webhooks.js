import { createHmac, timingSafeEqual } from 'node:crypto';
import { HOUR, MINUTE } from '@doorsill/domain/durations.js';
import { newId } from './sessions.js';

const SIGNATURE_HEADER = 'processor-signature';
const SIGNATURE_LIFE = 5 * MINUTE;
const LATE_BY = 2 * HOUR;

/** Signed events. One that our back end refuses waits, and is sent again. */
export function createWebhooks({ state, clock, callWebhook }) {
  const secret = (state.webhookSecret ??= newId('whsec'));
  const events = (state.events ??= []);

  const signatureOf = (body, signedAt) =>
    `${signedAt}.${createHmac('sha256', secret).update(`${signedAt}.${body}`).digest('hex')}`;

  async function deliver(event) {
    const body = JSON.stringify({ id: event.id, subject: event.subject, reference: event.reference });
    Object.assign(event, { delivery: 'delivered', problem: null });
    try {
      await callWebhook('processorWebhook', {
        body,
        headers: { [SIGNATURE_HEADER]: signatureOf(body, clock.now()) },
      });
    } catch (error) {
      Object.assign(event, { delivery: 'waiting', problem: error.message });
    }
  }

  async function emit(subject, reference) {
    const mode = state.faults.webhooks;
    const isHeld = mode === 'late' || mode === 'reordered';
    const event = {
      id: newId('evt'),
      subject,
      reference,
      dueAt: clock.now() + (isHeld ? LATE_BY : 0),
      delivery: mode === 'lost' ? 'lost' : 'waiting',
      jumpsQueue: mode === 'reordered',
      problem: null,
    };
    events.push(event);
    if (isHeld || mode === 'lost') return;
    await Promise.all(mode === 'duplicate' ? [deliver(event), deliver(event)] : [deliver(event)]);
  }

  async function deliverWaiting(dueBy = Infinity) {
    const due = events.filter(({ delivery, dueAt }) => delivery === 'waiting' && dueAt <= dueBy);
    const queue = [
      ...due.filter((event) => event.jumpsQueue).reverse(),
      ...due.filter((event) => !event.jumpsQueue),
    ];
    for (const event of queue) await deliver(event);
  }

  return {
    emit,
    deliverWaiting,
    async readEvent({ body, headers }) {
      const signature = headers[SIGNATURE_HEADER] ?? '';
      const signedAt = Number(signature.split('.')[0]);
      const [given, expected] = [signature, signatureOf(body, signedAt)].map((text) => Buffer.from(text));
      const holds = given.length === expected.length && timingSafeEqual(given, expected);
      return holds && Math.abs(clock.now() - signedAt) <= SIGNATURE_LIFE ? JSON.parse(body) : null;
    },
    listEvents: async (reference) => events.filter((event) => !reference || event.reference === reference),
    resend: (eventId) => deliver(events.find(({ id }) => id === eventId)),
  };
}
