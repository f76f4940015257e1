import { existsSync } from 'node:fs';
import { chromium } from '@playwright/test';
import which from 'which';
import { runTool } from '../../scripts/tools.js';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const MAC_CHROME = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

const findBrowser = () =>
  [
    ...COMMANDS.map((name) => which.sync(name, { nothrow: true })),
    MAC_CHROME,
    chromium.executablePath(),
  ].find((path) => path && existsSync(path));

async function installBrowser() {
  if (process.getuid?.() === 0 && existsSync('/etc/debian_version')) {
    const env = { DEBIAN_FRONTEND: 'noninteractive' };
    await runTool('apt-get', ['update', '-qq'], { env });
    await runTool('apt-get', ['install', '-y', '-qq', 'chromium', 'fonts-liberation'], { env });
  } else {
    await runTool('playwright', ['install', 'chromium']);
  }
}

/** Sets DOORSILL_BROWSER to a Chromium, installing one if the machine has none. */
export async function provideBrowser() {
  if (process.env.DOORSILL_BROWSER) return;
  if (!findBrowser()) await installBrowser();
  process.env.DOORSILL_BROWSER = findBrowser();
}
