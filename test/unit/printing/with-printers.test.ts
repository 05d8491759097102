import { compileModsAsync } from 'expo/config-plugins';

import withPrinters from '@/plugins/with-printers';

async function introspectPlugin() {
  const projectRoot = process.cwd();
  const config = withPrinters({
    name: 'SceneStamp',
    slug: 'scenestamp',
    _internal: { projectRoot },
  });
  const { _internal } = await compileModsAsync(config, { projectRoot, introspect: true });
  return _internal?.modResults;
}

test('declares the Bluetooth usage and the accessory protocol on iOS', async () => {
  expect((await introspectPlugin()).ios.infoPlist).toMatchObject({
    NSBluetoothAlwaysUsageDescription: expect.stringContaining('printer'),
    UISupportedExternalAccessoryProtocols: ['com.bixolon.protocol'],
  });
});

test('declares on Android that scanning is never for location', async () => {
  const { manifest } = (await introspectPlugin()).android.manifest;
  expect(manifest['uses-permission']).toContainEqual({
    $: expect.objectContaining({
      'android:name': 'android.permission.BLUETOOTH_SCAN',
      'android:usesPermissionFlags': 'neverForLocation',
    }),
  });
});

test.each(['FINE', 'COARSE'])('limits %s location to Android 11 and older', async (precision) => {
  const { manifest } = (await introspectPlugin()).android.manifest;
  expect(manifest['uses-permission']).toContainEqual({
    $: {
      'android:name': `android.permission.ACCESS_${precision}_LOCATION`,
      'android:maxSdkVersion': '30',
      'tools:node': 'replace',
    },
  });
});
