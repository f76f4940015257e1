import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { addAppLinks } from '../../scripts/appLinks.js';
import { fromRoot } from '../../scripts/paths.js';
import { EXPO_ENV, runTool } from '../../scripts/tools.js';
import { scratchFolder } from './scratchFolder.js';

test('the app config yields both native projects', async () => {
  // Prebuild edits package.json, so it gets a copy.
  const copy = scratchFolder();
  for (const name of ['app.json', 'app.config.js', 'package.json', 'assets'])
    cpSync(fromRoot('frontend', name), join(copy, name), { recursive: true });
  symlinkSync(fromRoot('node_modules'), join(copy, 'node_modules'), 'junction');

  const env = { ...EXPO_ENV, CI: '1', EXPO_PUBLIC_DOORSILL_APP_URL: 'https://rent.example.com' };
  await runTool('expo', ['prebuild', '--no-install'], { cwd: copy, env });

  const plist = readFileSync(join(copy, 'ios/Doorsill/Info.plist'), 'utf8');
  for (const use of ['Camera', 'PhotoLibrary', 'FaceID'])
    expect(plist).toMatch(new RegExp(`NS${use}UsageDescription</key>\\s*<string>Doorsill `));
  expect(plist).toContain('<string>doorsill</string>');
  expect(plist).not.toContain('NSMicrophoneUsageDescription');
  expect(readFileSync(join(copy, 'ios/Doorsill/Doorsill.entitlements'), 'utf8')).toContain(
    'applinks:rent.example.com',
  );

  const manifest = readFileSync(join(copy, 'android/app/src/main/AndroidManifest.xml'), 'utf8');
  expect(manifest).toContain('android:scheme="doorsill"');
  expect(manifest).toMatch(/autoVerify="true"[^]*?android:host="rent.example.com"/);
  expect(manifest).toContain('android:allowBackup="false"');
});

test('the web app vouches for both phone apps', async () => {
  const folder = scratchFolder();
  const published = (name) => JSON.parse(readFileSync(join(folder, '.well-known', name)));

  await addAppLinks(folder, { DOORSILL_APPLE_TEAM_ID: 'TEAM', DOORSILL_ANDROID_CERT_SHA256: 'A1:B2, C3:D4' });

  expect(published('apple-app-site-association').applinks.details[0].appIDs).toEqual(['TEAM.app.doorsill']);
  expect(published('assetlinks.json')[0].target).toMatchObject({
    package_name: 'app.doorsill',
    sha256_cert_fingerprints: ['A1:B2', 'C3:D4'],
  });
});
