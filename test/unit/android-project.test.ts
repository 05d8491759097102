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
])('the %s manifest marks INTERNET with "%s"', async (sourceSet, mergeRule) => {
  const manifest = await XML.parseXMLAsync(readSource(`${sourceSet}/AndroidManifest.xml`));
  expect(manifest).toHaveProperty(
    ['manifest', 'uses-permission'],
    expect.arrayContaining([
      { $: { 'android:name': 'android.permission.INTERNET', 'tools:node': mergeRule } },
    ]),
  );
});

test.each(['raw/on_scene_alert.wav', 'drawable-xxxhdpi/notification_icon.png'])(
  'the notification resource %s exists',
  (resourcePath) => {
    expect(existsSync(getSourcePath(`main/res/${resourcePath}`))).toBe(true);
  },
);
