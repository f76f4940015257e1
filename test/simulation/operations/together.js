/** Makes a call for each item at once. It waits for all, so that none is still running in the next operation. */
export async function together(items, call) {
  const calls = items.map(call);
  await Promise.allSettled(calls);
  return Promise.all(calls);
}
