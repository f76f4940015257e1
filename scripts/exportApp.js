import { cp, readdir, rm } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { fromRoot } from './paths.js';
import { EXPO_ENV, runTool } from './tools.js';

const PDFJS_FILES = {
  'pdf.mjs': 'legacy/build/pdf.min.mjs',
  'pdf.worker.mjs': 'legacy/build/pdf.worker.min.mjs',
  'pdf_viewer.mjs': 'legacy/web/pdf_viewer.mjs',
  'pdf_viewer.css': 'legacy/web/pdf_viewer.css',
  images: 'legacy/web/images',
  iccs: 'iccs',
  cmaps: 'cmaps',
  standard_fonts: 'standard_fonts',
  wasm: 'wasm',
};

/** Metro cannot bundle pdf.js, so the browser loads it from static files. */
export async function copyPdfViewer() {
  for (const [name, source] of Object.entries(PDFJS_FILES)) {
    const target = fromRoot('frontend/public/vendor/pdfjs', name);
    await cp(fromRoot('node_modules/pdfjs-dist', source), target, { recursive: true });
  }
}

/** Lets the browser build start without a connection, as the phone app does. */
async function addServiceWorker(folder) {
  const { generateSW } = await import('workbox-build');
  await generateSW({
    swDest: join(folder, 'service-worker.js'),
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,mjs,css,ttf,pfb,wasm,icc,png,ico}'],
    // The default leaves out node_modules, which is part of the icon font's exported path.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    navigateFallback: '/index.html',
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
}

/** Source maps are for reading crash reports, and are not shipped. */
async function setSourceMapsAside(folder, platform) {
  const maps = (await readdir(folder, { recursive: true })).filter((path) => path.endsWith('.map'));
  for (const path of maps) {
    await cp(join(folder, path), join(folder, '..', 'source-maps', platform, basename(path)));
    await rm(join(folder, path));
  }
}

export async function exportApp({ platform, folder, env, ...options }) {
  const isWeb = platform === 'web';
  if (isWeb) await copyPdfViewer();
  // With a source map to hold it, Hermes leaves debug information out of the bytecode.
  const sourceMaps = isWeb ? [] : ['--source-maps'];
  await runTool('expo', ['export', '--platform', platform, '--output-dir', folder, ...sourceMaps], {
    cwd: fromRoot('frontend'),
    // Expo copies the public folder into every export, but only the browser uses it.
    env: { ...EXPO_ENV, EXPO_PUBLIC_FOLDER: isWeb ? 'public' : 'none', ...env },
    ...options,
  });
  await (isWeb ? addServiceWorker(folder) : setSourceMapsAside(folder, platform));
}
