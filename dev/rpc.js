// Runs in Node, in the app and in the control panel.
const NAMES = ['clock', 'processor', 'store', 'push', 'mail', 'sms', 'media', 'stack'];

async function post(url, args) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(args),
  });
  const { result, error } = await response.json();
  if (error) throw Object.assign(new Error(error.message), error);
  return result;
}

/** The local services that the launcher hosts at `url`, with every method made asynchronous. */
export function connectServices(url) {
  const method = (service, name) =>
    name === 'then' ? undefined : (...args) => post(`${url}/rpc/${service}/${name}`, args);
  return Object.fromEntries(
    NAMES.map((service) => [service, new Proxy({}, { get: (_, name) => method(service, name) })]),
  );
}
