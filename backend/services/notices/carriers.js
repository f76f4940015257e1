import { composeEmail } from './composeEmail.js';
import { dropTokens, tokensOf } from './devices.js';

/** This address waits out sign-in, and then opens the notice's screen in the right role. */
const addressOf = ({ settings }, notice) => `${settings.appUrl}/notice/${notice.id}`;

/** How each channel carries a notice. Each resolves to what became of it, or throws. */
export const CARRIERS = {
  async push(context, { id, userId, title, body, topic, tone, role, leaseId, link, createdAt }) {
    const tokens = await tokensOf(context, userId);
    if (tokens.length === 0) return 'no_device';
    const data = { id, userId, topic, tone, role, leaseId, link, createdAt };
    const { deadTokens } = await context.push.send({ id, tokens, title, body, data });
    await dropTokens(context, deadTokens);
    return deadTokens.length < tokens.length ? 'sent' : 'no_device';
  },

  async email(context, notice, user) {
    const email = composeEmail({
      subject: notice.title,
      paragraphs: [notice.body],
      items: notice.items,
      action: { label: notice.actionLabel ?? 'Open in Doorsill', url: addressOf(context, notice) },
      footnote: 'Doorsill never asks for card or bank numbers by email.',
      footLink: { label: 'Choose what we send you', url: `${context.settings.appUrl}/notifications` },
    });
    await context.mail.send({ id: notice.id, to: user.email, ...email });
    return 'sent';
  },

  async sms(context, notice, user) {
    const text = [`Doorsill: ${notice.title}`, notice.body, addressOf(context, notice)].join('\n');
    await context.sms.send({ id: notice.id, to: user.phone, text });
    return 'sent';
  },
};
