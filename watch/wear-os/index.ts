import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createElement, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { systemClock } from '@/lib/services/clock';
import { createDeviceAlertService } from '@/lib/services/device-alerts';
import { deviceHaptics } from '@/lib/services/haptics';
import { createDeviceWatchTransport } from '@/lib/watch/protocol/device-transport';

import { WatchApp, type WatchServices } from './app/WatchApp';

const services: WatchServices = {
  storage: AsyncStorage,
  clock: systemClock,
  createId: randomUUID,
  haptics: deviceHaptics,
  alerts: createDeviceAlertService(),
  watchTransport: createDeviceWatchTransport(),
};

function Root(): ReactElement {
  return createElement(WatchApp, { services, screenSize: useWindowDimensions().height });
}

registerRootComponent(Root);
