import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { APP_LANGUAGES } from '@/shared/i18n';

import withOfflineAlerts from '../../plugins/with-offline-alerts';

type Node = { $: Record<string, string> };

const { android, ios } = JSON.parse(
  execFileSync(process.execPath, ['scripts/expo.mjs', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
  }),
)._internal.modResults;
const { manifest } = android.manifest;

const permissions = (isRemoved: boolean) =>
  (manifest['uses-permission'] as Node[])
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name']!.replace('android.permission.', ''))
    .sort();

test('Android asks only for what is used, and has no cloud backup', () => {
  expect(permissions(false)).toEqual([
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
  expect(permissions(true)).toEqual(
    expect.arrayContaining(['CAMERA', 'RECORD_AUDIO', 'READ_EXTERNAL_STORAGE']),
  );
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('an Android release cannot use the network', async () => {
  const platformProjectRoot = mkdtempSync(path.join(tmpdir(), 'android-'));
  const config = withOfflineAlerts({});
  await config.mods.android.dangerous({ ...config, modRequest: { platformProjectRoot } });
  const release = path.join(platformProjectRoot, 'app/src/release/AndroidManifest.xml');
  expect(readFileSync(release, 'utf8')).toContain('permission.INTERNET" tools:node="remove"');
  rmSync(platformProjectRoot, { recursive: true });
});

test('iOS may send time-sensitive alerts, has no push, and asks only for photos', () => {
  expect(ios.entitlements).toEqual({
    'com.apple.developer.usernotifications.time-sensitive': true,
  });
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
    'NSPhotoLibraryUsageDescription',
  ]);
  expect(ios.infoPlist.UIBackgroundModes).toEqual(['processing']);
  expect(ios.infoPlist.CFBundleLocalizations).toEqual(APP_LANGUAGES);
});

test('both phones may look for WhatsApp', () => {
  expect(ios.infoPlist.LSApplicationQueriesSchemes).toEqual(['whatsapp']);
  expect(JSON.stringify(manifest.queries)).toContain('"android:scheme":"whatsapp"');
});
