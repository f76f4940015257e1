import { rm } from 'node:fs/promises';
import { resolve } from 'node:path';
import { bundleFunctions } from './bundleFunctions.js';
import { exportApp } from './exportApp.js';
import { fromRoot } from './paths.js';

export default async function build() {
  await rm(fromRoot('dist'), { recursive: true, force: true });

  const setting = process.env.DOORSILL_SERVER_ADAPTERS;
  const adapters = setting ? `require(${JSON.stringify(resolve(setting))}).default` : '{}';
  const source = `module.exports = require('@doorsill/backend').createFunctions(${adapters});`;
  await (await bundleFunctions({ source, folder: fromRoot('dist/functions') })).dispose();

  for (const platform of ['android', 'ios', 'web'])
    await exportApp({ platform, folder: fromRoot('dist', platform) });
}
