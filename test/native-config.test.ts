import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import withOfflineRelease from '../plugins/with-offline-release';

let config;
let ios;
let manifest;

beforeAll(() => {
  const expoCli = require.resolve('expo/bin/cli');
  config = JSON.parse(
    execFileSync(process.execPath, [expoCli, 'config', '--type', 'introspect', '--json'], {
      encoding: 'utf8',
    }),
  );
  ios = config._internal.modResults.ios;
  manifest = config._internal.modResults.android.manifest.manifest;
});

describe('Android', () => {
  it('opts out of the backup to Google Drive', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it.each([
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'com.google.android.c2dm.permission.RECEIVE',
  ])('removes the permission %s', (name) => {
    const permission = manifest['uses-permission'].find(
      (element) => element.$['android:name'] === name,
    );

    expect(permission.$['tools:node']).toBe('remove');
  });

  it('has no Firebase configuration', () => {
    expect(config.android.googleServicesFile).toBeUndefined();
  });

  it('removes INTERNET in the release manifest', async () => {
    const platformProjectRoot = mkdtempSync(path.join(tmpdir(), 'netlane-'));

    await withOfflineRelease({}).mods.android.dangerous({ modRequest: { platformProjectRoot } });
    const releaseManifest = readFileSync(
      path.join(platformProjectRoot, 'app/src/release/AndroidManifest.xml'),
      'utf8',
    );
    rmSync(platformProjectRoot, { recursive: true });

    expect(config.plugins).toContain('./plugins/with-offline-release');
    expect(releaseManifest).toContain('"android.permission.INTERNET" tools:node="remove"');
  });
});

describe('iOS', () => {
  it('has no push or iCloud entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });

  it('includes the settings in an iPhone backup, next to the database', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  it('follows the system theme', () => {
    expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  it('declares no tracking and no collected data', () => {
    expect(config.ios.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });
});
