import { once } from 'node:events';
import { createServer } from 'node:net';
import { execa } from 'execa';
import { PORTS } from '../environment.js';

async function requireJava() {
  const { failed } = await execa('java', ['-version'], { reject: false });
  if (failed) throw new Error('Java is missing. The Firestore emulator needs Java 11 or later on the PATH.');
}

async function requireFreePorts(host) {
  for (const [name, port] of Object.entries(PORTS)) {
    const probe = createServer().listen(port, host);
    await once(probe, 'listening').catch(() => {
      throw new Error(
        `Port ${port} (${name}) is busy. Stop what uses it, or set DOORSILL_PORT_OFFSET=1000 to move every port.`,
      );
    });
    await once(probe.close(), 'close');
  }
}

/** Call this before clearing a stack's folder: a busy port may mean that its data is in use. */
export async function checkPrerequisites(host = '127.0.0.1') {
  await requireJava();
  await requireFreePorts(host);
}
