// `open()` gives `{ channel, delivered, setDown }`: a fresh adapter, the messages that reached their recipients,
// and a way to cut its provider off. For push it also gives `tokens: { live, dead }`.
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

const WORDS = 'Café & Söhne <A/B> · 房租 · $1,500.00\nSecond line';

function channelContract(open, contentFor) {
  async function given() {
    const rig = await open();
    return { ...rig, message: { id: randomUUID(), ...contentFor(rig) } };
  }

  test('delivers a message word for word', async () => {
    const { channel, delivered, message } = await given();
    await channel.send(message);
    expect(await delivered()).toMatchObject([message]);
  });

  test('delivers an id once, and the same words under a new id again', async () => {
    const { channel, delivered, message } = await given();
    await Promise.all([channel.send(message), channel.send(message)]);
    await channel.send({ ...message, id: randomUUID() });
    expect(await delivered()).toHaveLength(2);
  });

  test('throws while its provider is down, and takes the same message afterwards', async () => {
    const { channel, delivered, setDown, message } = await given();
    await setDown(true);
    await expect(channel.send(message)).rejects.toThrow();
    await setDown(false);
    await channel.send(message);
    expect(await delivered()).toHaveLength(1);
  });

  return given;
}

export function mailContract(open) {
  channelContract(open, () => ({
    to: 'maya@example.com',
    subject: 'Söhne',
    text: WORDS,
    html: '<p>Söhne</p>',
  }));
}

export function smsContract(open) {
  channelContract(open, () => ({ to: '+14155550134', text: WORDS }));
}

export function pushContract(open) {
  const data = { link: { screen: 'Pay', params: { leaseId: 'a' } }, leaseId: null };
  const given = channelContract(open, ({ tokens }) => ({
    tokens: [tokens.live],
    title: 'Söhne',
    body: WORDS,
    data,
  }));

  test('names the dead tokens, and still reaches the others', async () => {
    const { channel, delivered, tokens, message } = await given();
    const answer = await channel.send({ ...message, tokens: [tokens.dead, tokens.live] });
    expect(answer).toEqual({ deadTokens: [tokens.dead] });
    expect(await delivered()).toMatchObject([{ tokens: [tokens.live] }]);
  });
}
