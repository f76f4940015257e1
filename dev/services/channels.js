function createLocalChannel({ state, clock }) {
  state.sent ??= [];
  return {
    async send(message) {
      state.sent.push({ ...message, sentAt: clock.now() });
      return { deadTokens: [] };
    },
    sent: async () => state.sent,
  };
}

export const createLocalMail = createLocalChannel;
export const createLocalSms = createLocalChannel;
export const createLocalPush = createLocalChannel;
