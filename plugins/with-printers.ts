import { type ConfigPlugin, withInfoPlist, withPlugins } from 'expo/config-plugins';

const BIXOLON_ACCESSORY_PROTOCOL = 'com.bixolon.protocol';
const BLUETOOTH_USAGE =
  'SceneStamp uses Bluetooth to find your printer, check it and print handovers and reports.';

/** react-native-bluetooth-classic crashes on iOS if this key is missing. */
const withAccessoryProtocol: ConfigPlugin = (config) =>
  withInfoPlist(config, (plistConfig) => {
    plistConfig.modResults.UISupportedExternalAccessoryProtocols = [BIXOLON_ACCESSORY_PROTOCOL];
    return plistConfig;
  });

/** react-native-ble-manager's plugin adds the permissions that both Bluetooth libraries need. */
const withPrinters: ConfigPlugin = (config) =>
  withPlugins(config, [
    [
      'react-native-ble-manager',
      { neverForLocation: true, bluetoothAlwaysPermission: BLUETOOTH_USAGE },
    ],
    withAccessoryProtocol,
  ]);

export default withPrinters;
