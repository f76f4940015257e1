import { once } from 'node:events';

/** Starts an HTTP server and returns the function that stops it. */
export async function listen(server, port, host) {
  // Longer than any client's, so that a client never reuses a connection that is being closed.
  server.keepAliveTimeout = 120_000;
  await once(server.listen(port, host), 'listening');
  return () => {
    server.close();
    server.closeAllConnections();
  };
}
