const MESSAGES_KEPT = 2000;

/** Keeps a list of what was sent, and can be switched off to play an outage. */
function createLocalChannel({ state, clock }, onSent) {
  state.sent ??= [];
  return {
    async send(message) {
      if (state.down) throw new Error('This channel is down.');
      if (state.sent.some(({ id }) => id === message.id)) return;
      state.sent.push({ ...message, sentAt: clock.now() });
      if (state.sent.length > MESSAGES_KEPT) state.sent.shift();
      onSent?.(message);
    },
    /** Oldest first. */
    sent: async () => [...state.sent],
    /** The newest `count`, or with `addresses` the newest to any of those addresses or tokens. */
    async latest(count, addresses) {
      const isWanted = ({ to, tokens = [to] }) => !addresses || tokens.some((one) => addresses.includes(one));
      return state.sent.filter(isWanted).slice(-count).reverse();
    },
    isDown: async () => Boolean(state.down),
    async setDown(down) {
      state.down = down;
    },
  };
}

export const createLocalMail = createLocalChannel;
export const createLocalSms = createLocalChannel;

export function createLocalPush({ state, clock, broadcast }) {
  state.deadTokens ??= [];
  const channel = createLocalChannel({ state, clock }, (message) => broadcast?.('push', message));
  const isDead = (token) => state.deadTokens.includes(token);
  return {
    ...channel,
    async send(message) {
      const tokens = message.tokens.filter((token) => !isDead(token));
      if (tokens.length > 0) await channel.send({ ...message, tokens });
      return { deadTokens: message.tokens.filter(isDead) };
    },
    deadTokens: async () => state.deadTokens,
    async setDead(token, dead) {
      state.deadTokens = dead
        ? [...state.deadTokens, token]
        : state.deadTokens.filter((one) => one !== token);
    },
  };
}
