import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import * as esbuild from 'esbuild';
import { fromRoot } from './paths.js';

const INSTALLED_AT_DEPLOY = ['firebase-admin', 'firebase-functions'];

async function writeManifest(folder) {
  const { version, dependencies } = JSON.parse(await readFile(fromRoot('backend/package.json'), 'utf8'));
  const manifest = {
    name: 'doorsill-functions',
    version,
    private: true,
    main: 'index.js',
    dependencies: Object.fromEntries(INSTALLED_AT_DEPLOY.map((name) => [name, dependencies[name]])),
  };
  await writeFile(join(folder, 'package.json'), JSON.stringify(manifest, null, 2));
}

/**
 * Firebase uploads one folder, so the backend, the domain rules and the adapters become one file in it.
 * `source` is the CommonJS entry. Returns esbuild's context, for the caller to watch or dispose.
 */
export async function bundleFunctions({ source, folder }) {
  await mkdir(folder, { recursive: true });
  await writeManifest(folder);
  const bundler = await esbuild.context({
    stdin: { contents: source, resolveDir: fromRoot() },
    absWorkingDir: fromRoot(),
    outfile: join(folder, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: INSTALLED_AT_DEPLOY,
    // Fixed here because the Firebase CLI lists the functions before it loads their environment.
    define: { 'process.env.DOORSILL_SWEEP_PARTS': JSON.stringify(process.env.DOORSILL_SWEEP_PARTS ?? '1') },
  });
  await bundler.rebuild();
  return bundler;
}
