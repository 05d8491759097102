import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import easConfig from '@/eas.json';
import packageLock from '@/package-lock.json';

import { introspectNativeConfig, PROJECT_ROOT } from '../support/native-config';

const ALERT_PERMISSIONS = [
  'ACCESS_NOTIFICATION_POLICY',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  // WorkManager, which the notification library starts, needs these. Neither opens a socket.
  'ACCESS_NETWORK_STATE',
  'WAKE_LOCK',
];
// expo-screen-capture throws at launch on Android 14 without the first.
const APP_LOCK_PERMISSIONS = ['DETECT_SCREEN_CAPTURE', 'USE_BIOMETRIC', 'USE_FINGERPRINT'];
// Before Android 12, scanning for a printer needs location.
const PRINTER_PERMISSION_PATTERN = /^(BLUETOOTH.*|ACCESS_(FINE|COARSE)_LOCATION)$/;

const packagePaths = Object.keys(packageLock.packages).filter(Boolean);
const { android, ios } = introspectNativeConfig();
const { manifest } = android.manifest;

function getLibraryPermissions() {
  return packagePaths
    .map((directory) => path.join(PROJECT_ROOT, directory, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => [
      ...readFileSync(manifestPath, 'utf8').matchAll(/<uses-permission[^>]*name="([^"]+)"/g),
    ])
    .map(([, name]) => name);
}

/** Applies the manifest merger's rule: the app's `tools:node="remove"` overrides any library. */
function getMergedPermissions(appManifest: typeof manifest) {
  const names = new Set(getLibraryPermissions());
  for (const { $ } of appManifest['uses-permission']) {
    if ($['tools:node'] === 'remove') names.delete($['android:name']);
    else names.add($['android:name']);
  }
  return [...names].map((name) => name.replace('android.permission.', ''));
}

describe('Android', () => {
  test('a release has only the permissions that alerts, printers and the app lock need', () => {
    const permissions = getMergedPermissions(manifest).filter(
      (name) => !PRINTER_PERMISSION_PATTERN.test(name),
    );
    expect(permissions.sort()).toEqual([...ALERT_PERMISSIONS, ...APP_LOCK_PERMISSIONS].sort());
  });

  test('the development profile adds INTERNET and nothing else', () => {
    const development = introspectNativeConfig(easConfig.build.development.env.APP_VARIANT);
    expect(getMergedPermissions(development.android.manifest.manifest).sort()).toEqual(
      [...getMergedPermissions(manifest), 'INTERNET'].sort(),
    );
  });

  test('no other build profile sets APP_VARIANT', () => {
    const profileNames = Object.entries(easConfig.build)
      .filter(([, profile]) => JSON.stringify(profile).includes('APP_VARIANT'))
      .map(([name]) => name);
    expect(profileNames).toEqual(['development']);
  });

  test('backup is disabled', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('the manifest references the data extraction rules', () => {
    expect(manifest.application[0].$['android:dataExtractionRules']).toBe(
      '@xml/data_extraction_rules',
    );
  });

  test('the database size limit is at least twice 10,000 jobs of 25 KB', () => {
    const property = android.gradleProperties.find(
      ({ key }: { key?: string }) => key === 'AsyncStorage_db_size_in_MB',
    );
    expect(Number(property.value) * 1024).toBeGreaterThanOrEqual(2 * 10_000 * 25);
  });

  test('the manifest does not lock tablets to one orientation', () => {
    expect(manifest.application[0].activity[0].$['android:screenOrientation']).toBeUndefined();
  });
});

describe('iOS', () => {
  test('the app uses the scene life cycle, which iOS 27 requires', () => {
    expect(ios.infoPlist.UIApplicationSceneManifest).toBeDefined();
  });

  test('stored data is excluded from iCloud backup', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test('the only entitlement is for time-sensitive notifications', () => {
    expect(ios.entitlements).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  test('there is no microphone permission', () => {
    expect(ios.infoPlist.NSMicrophoneUsageDescription).toBeUndefined();
  });

  test.each(['audio', 'remote-notification'])('there is no %s background mode', (mode) => {
    expect(ios.infoPlist.UIBackgroundModes ?? []).not.toContain(mode);
  });

  test('an iPhone is portrait only', () => {
    expect(ios.infoPlist.UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
    ]);
  });

  test('an iPad supports all four orientations', () => {
    expect(ios.infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  });

  test('an iPad supports Split View', () => {
    expect(ios.infoPlist.UIRequiresFullScreen).toBe(false);
  });
});

test('no analytics, crash-reporting, push or update package is installed', () => {
  const servicePattern =
    /firebase|analytics|sentry|bugsnag|amplitude|posthog|code-push|expo-(updates|insights|notifications)$/;
  expect(packagePaths.filter((directory) => servicePattern.test(directory))).toEqual([]);
});
