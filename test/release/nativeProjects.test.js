import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { fromRoot } from '../../scripts/paths.js';
import { EXPO_ENV, runTool } from '../../scripts/tools.js';
import { scratchFolder } from './scratchFolder.js';

test('the app config yields both native projects', async () => {
  // Prebuild edits package.json, so it gets a copy.
  const copy = scratchFolder();
  for (const name of ['app.json', 'package.json', 'assets'])
    cpSync(fromRoot('frontend', name), join(copy, name), { recursive: true });
  symlinkSync(fromRoot('node_modules'), join(copy, 'node_modules'), 'junction');

  await runTool('expo', ['prebuild', '--no-install'], { cwd: copy, env: { ...EXPO_ENV, CI: '1' } });

  const plist = readFileSync(join(copy, 'ios/Doorsill/Info.plist'), 'utf8');
  for (const use of ['Camera', 'PhotoLibrary', 'FaceID'])
    expect(plist).toMatch(new RegExp(`NS${use}UsageDescription</key>\\s*<string>Doorsill `));
  expect(plist).toContain('<string>doorsill</string>');
  expect(plist).not.toContain('NSMicrophoneUsageDescription');

  const manifest = readFileSync(join(copy, 'android/app/src/main/AndroidManifest.xml'), 'utf8');
  expect(manifest).toContain('android:scheme="doorsill"');
  expect(manifest).toContain('android:allowBackup="false"');
});
