import '../launcher/testPorts.js';
import { APP_URL, SERVICES_URL } from '../environment.js';
import { provideTestStack } from '../launcher/testStack.js';

export default async function keepTestStackRunning() {
  await provideTestStack();
  console.log(
    `The test stack is ready (process ${process.pid}): app ${APP_URL}, control panel ${SERVICES_URL}`,
  );
}
