import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { fromRoot } from './paths.js';
import { EXPO_ENV, runTool } from './tools.js';

const PDFJS_FILES = {
  'pdf.mjs': 'legacy/build/pdf.min.mjs',
  'pdf.worker.mjs': 'legacy/build/pdf.worker.min.mjs',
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
    globPatterns: ['**/*.{html,js,mjs,ttf,pfb,wasm,png,ico}'],
    // The default leaves out node_modules, which is part of the icon font's exported path.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    navigateFallback: '/index.html',
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
}

export async function exportApp({ platform, folder, env, ...options }) {
  await copyPdfViewer();
  // Expo copies the public folder into every export, but only the browser uses it.
  const publicFolder = platform === 'web' ? 'public' : 'none';
  await runTool('expo', ['export', '--platform', platform, '--output-dir', folder], {
    cwd: fromRoot('frontend'),
    env: { ...EXPO_ENV, EXPO_PUBLIC_FOLDER: publicFolder, ...env },
    ...options,
  });
  if (platform === 'web') await addServiceWorker(folder);
}
