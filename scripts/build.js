import { rm } from 'node:fs/promises';
import { resolve } from 'node:path';
import { addAppLinks } from './appLinks.js';
import { bundleFunctions } from './bundleFunctions.js';
import { exportApp } from './exportApp.js';
import { fromRoot } from './paths.js';

/** `adapters` is the path of a module whose default export holds them. */
export async function buildFunctions({ adapters, folder }) {
  const given = adapters ? `require(${JSON.stringify(resolve(adapters))}).default` : '{}';
  const source = `module.exports = require('@doorsill/backend').createFunctions(${given});`;
  await (await bundleFunctions({ source, folder })).dispose();
}

export default async function build() {
  await rm(fromRoot('dist'), { recursive: true, force: true });
  await buildFunctions({
    adapters: process.env.DOORSILL_SERVER_ADAPTERS,
    folder: fromRoot('dist/functions'),
  });
  // Side by side, because on a small machine each export uses only one core.
  await Promise.all(
    ['android', 'ios', 'web'].map((platform) => exportApp({ platform, folder: fromRoot('dist', platform) })),
  );
  await addAppLinks(fromRoot('dist/web'));
}
