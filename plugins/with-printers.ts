import {
  type ConfigPlugin,
  withAndroidManifest,
  withInfoPlist,
  withPlugins,
} from 'expo/config-plugins';

const BIXOLON_ACCESSORY_PROTOCOL = 'com.bixolon.protocol';
const LOCATION_PERMISSIONS = [
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_COARSE_LOCATION',
];
const BLUETOOTH_USAGE =
  'SceneStamp uses Bluetooth to find your printer, check it and print handovers and reports.';

/** iOS opens a session only for a protocol that is listed under this key. */
const withAccessoryProtocol: ConfigPlugin = (config) =>
  withInfoPlist(config, (plistConfig) => {
    plistConfig.modResults.UISupportedExternalAccessoryProtocols = [BIXOLON_ACCESSORY_PROTOCOL];
    return plistConfig;
  });

/** Both libraries' manifests declare location for every Android version. Only 11 and older need it. */
const withLocationLimit: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      ({ $ }) => !LOCATION_PERMISSIONS.includes($['android:name']),
    );
    const limitedPermissions = LOCATION_PERMISSIONS.map((name) => ({
      $: { 'android:name': name, 'android:maxSdkVersion': '30', 'tools:node': 'replace' },
    }));
    manifest['uses-permission'] = [...otherPermissions, ...limitedPermissions];
    return manifestConfig;
  });

/** react-native-ble-manager's plugin adds the permissions that both Bluetooth libraries need. */
const withPrinters: ConfigPlugin = (config) =>
  withPlugins(config, [
    [
      'react-native-ble-manager',
      { neverForLocation: true, bluetoothAlwaysPermission: BLUETOOTH_USAGE },
    ],
    withAccessoryProtocol,
    withLocationLimit,
  ]);

export default withPrinters;
