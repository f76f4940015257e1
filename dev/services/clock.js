/** A clock that can be moved to another day, or stopped. A moment is epoch milliseconds or ISO text. */
export function createLocalClock({ state, broadcast }) {
  const reading = () => ({ offset: state.offset ?? 0, stoppedAt: state.stoppedAt ?? null });

  function set(change) {
    Object.assign(state, change);
    broadcast?.('clock', reading());
  }

  return {
    reading,
    now: () => reading().stoppedAt ?? Date.now() + reading().offset,
    runFrom: (moment) => set({ offset: new Date(moment).getTime() - Date.now(), stoppedAt: null }),
    stopAt: (moment) => set({ stoppedAt: new Date(moment).getTime() }),
  };
}
