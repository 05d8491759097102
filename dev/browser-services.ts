import { Mutex } from 'async-mutex';
import { randomUUID } from 'expo-crypto';
import { delMany, get, keys, set } from 'idb-keyval';

import type { PhoneServices } from '@/app/device-services';
import { systemClock } from '@/lib/services/clock';
import { deviceDatabase } from '@/lib/services/device-database';
import { deviceEncryption } from '@/lib/services/device-encryption';
import type { KeyValueStorage } from '@/lib/storage/key-value-storage';

import { patchBrowser } from './browser-patches';
import { createBrowserAlertService } from './fakes/browser-alerts';
import { browserDeviceLock } from './fakes/browser-device-lock';
import { browserFilePicking } from './fakes/browser-file-picking';
import { createBrowserFileSharing } from './fakes/browser-file-sharing';
import { browserTextSharing } from './fakes/browser-text-sharing';
import { BrowserTimePicker } from './fakes/BrowserTimePicker';

// AsyncStorage uses localStorage in a browser, whose 5 MB cannot hold a format 1 history.
const indexedDbStorage: KeyValueStorage = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: (key, value) => set(key, value),
  multiRemove: (keysToRemove) => delMany([...keysToRemove]),
  getAllKeys: () => keys<string>(),
};

// expo-sqlite's browser worker fails if a second open arrives while it is starting.
const openMutex = new Mutex();

export function createBrowserServices(): PhoneServices {
  patchBrowser();
  return {
    storage: indexedDbStorage,
    database: { openConnection: () => openMutex.runExclusive(deviceDatabase.openConnection) },
    clock: systemClock,
    createId: randomUUID,
    haptics: { playHaptic: () => undefined },
    textSharing: browserTextSharing,
    deviceLock: browserDeviceLock,
    encryption: deviceEncryption,
    filePicking: browserFilePicking,
    fileSharing: createBrowserFileSharing(),
    alerts: createBrowserAlertService(),
    TimePicker: BrowserTimePicker,
  };
}
