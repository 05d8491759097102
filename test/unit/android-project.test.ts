import { existsSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { XML } from 'expo/config-plugins';

import { prebuildAndroidProject } from '../support/native-config';

const projectDirectory = prebuildAndroidProject();

afterAll(() => rmSync(projectDirectory, { recursive: true }));

function getSourcePath(relativePath: string) {
  return path.join(projectDirectory, 'android/app/src', relativePath);
}

function readSource(relativePath: string) {
  return readFileSync(getSourcePath(relativePath), 'utf8');
}

test.each(['cloud-backup', 'device-transfer'])('%s excludes the database', async (section) => {
  const rules = await XML.parseXMLAsync(readSource('main/res/xml/data_extraction_rules.xml'));
  expect(rules).toHaveProperty(
    ['data-extraction-rules', section, 0, 'exclude'],
    expect.arrayContaining([{ $: { domain: 'database', path: '.' } }]),
  );
});

test.each([
  ['main', 'remove'],
  ['debug', 'replace'],
  ['debugOptimized', 'replace'],
])('the %s manifest marks INTERNET with "%s"', (sourceSet, mergeRule) => {
  expect(readSource(`${sourceSet}/AndroidManifest.xml`)).toContain(
    `android:name="android.permission.INTERNET" tools:node="${mergeRule}"`,
  );
});

test.each(['raw/on_scene_alert.wav', 'drawable-xxxhdpi/notification_icon.png'])(
  'the notification resource %s exists',
  (resourcePath) => {
    expect(existsSync(getSourcePath(`main/res/${resourcePath}`))).toBe(true);
  },
);

test('the activity locks only screens under 600 dp to portrait', () => {
  expect(readSource('main/java/app/scenestamp/MainActivity.kt')).toMatch(
    /smallestScreenWidthDp < 600\) \{\s+requestedOrientation = .*SCREEN_ORIENTATION_PORTRAIT/,
  );
});
