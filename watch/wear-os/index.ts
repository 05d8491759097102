import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createElement, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { systemClock } from '@/lib/services/clock';
import { createDeviceAlertService } from '@/lib/services/device-alerts';
import { deviceHaptics } from '@/lib/services/haptics';
import { createDeviceWatchTransport } from '@/lib/watch/protocol/device-transport';
import { createWrist } from '@/lib/watch/wrist/wrist';
import { registerMessageTask, wearLink } from '@/modules/wear-link';

import { WatchApp } from './app/WatchApp';

const wrist = createWrist({
  storage: AsyncStorage,
  clock: systemClock,
  createId: randomUUID,
  haptics: deviceHaptics,
  alerts: createDeviceAlertService(),
  watchTransport: createDeviceWatchTransport(),
});
wrist.start();
registerMessageTask(async () => wrist.receiveMessages(await wearLink.takeMessages()));

function Root(): ReactElement {
  return createElement(WatchApp, { wrist, screenSize: useWindowDimensions().height });
}

registerRootComponent(Root);
