import { Linking, type Permission, PermissionsAndroid, Platform } from 'react-native';
import BleManager, { BleState } from 'react-native-ble-manager';
import BluetoothClassic from 'react-native-bluetooth-classic';

import type { BluetoothProblem } from '../printer-service';
import { pollForValue } from '../timers';
import { createAccessoryAdapter } from './accessory-adapter';
import { createBleAdapter } from './ble-adapter';
import type { Bluetooth } from './bluetooth';
import { createSppAdapter } from './spp-adapter';

const ANDROID_12_API_LEVEL = 31;
const IOS_PROMPT_TIMEOUT_MS = 60_000;

async function requestAndroidAccess(): Promise<BluetoothProblem | null> {
  const permissions: Permission[] =
    Number(Platform.Version) >= ANDROID_12_API_LEVEL
      ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
      : ['android.permission.ACCESS_FINE_LOCATION'];
  const results = await PermissionsAndroid.requestMultiple(permissions);
  if (permissions.some((permission) => results[permission] !== 'granted')) return 'bluetoothDenied';
  return (await BluetoothClassic.isBluetoothEnabled()) ? null : 'bluetoothOff';
}

async function requestIosAccess(): Promise<BluetoothProblem | null> {
  // Starting creates a CBCentralManager, which is what makes iOS show its permission prompt.
  if (!(await BleManager.isStarted())) await BleManager.start({ showAlert: false });
  // The state is unknown until the user has answered that prompt.
  const state = await pollForValue(async () => {
    const currentState = await BleManager.checkState();
    return [BleState.Unknown, BleState.Resetting].includes(currentState) ? null : currentState;
  }, IOS_PROMPT_TIMEOUT_MS);
  if (state === BleState.On) return null;
  return state === null || state === BleState.Unauthorized ? 'bluetoothDenied' : 'bluetoothOff';
}

/** Calls no native method, so launching the app cannot cause a permission prompt. */
export function createDeviceBluetooth(): Bluetooth {
  const isIos = Platform.OS === 'ios';
  return {
    adapters: isIos ? [createAccessoryAdapter(), createBleAdapter()] : [createSppAdapter()],
    requestAccess: isIos ? requestIosAccess : requestAndroidAccess,
    openSettings: () => Linking.openSettings(),
  };
}
