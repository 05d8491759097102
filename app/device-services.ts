import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { SystemTimePicker } from '@/components/primitives/form/SystemTimePicker';
import { systemClock } from '@/lib/services/clock';
import { createDeviceAlertService } from '@/lib/services/device-alerts';
import { deviceDatabase } from '@/lib/services/device-database';
import { deviceEncryption } from '@/lib/services/device-encryption';
import { deviceFilePicking } from '@/lib/services/device-file-picking';
import { createDeviceFileSharing } from '@/lib/services/device-file-sharing';
import { deviceHaptics } from '@/lib/services/haptics';
import type { Services } from '@/lib/services/services';
import { systemDeviceLock } from '@/lib/services/system-device-lock';
import { deviceTextSharing } from '@/lib/services/text-sharing';
import { createChunkedStorage } from '@/lib/storage/chunked-storage';

/** The services that need no accessory. The entry point adds the printer and the watch. */
export type PhoneServices = Omit<Services, 'printer' | 'watchTransport'>;

export function createPhoneServices(): PhoneServices {
  return {
    storage: createChunkedStorage(AsyncStorage, randomUUID),
    database: deviceDatabase,
    clock: systemClock,
    createId: randomUUID,
    haptics: deviceHaptics,
    textSharing: deviceTextSharing,
    deviceLock: systemDeviceLock,
    encryption: deviceEncryption,
    filePicking: deviceFilePicking,
    fileSharing: createDeviceFileSharing(),
    alerts: createDeviceAlertService(),
    TimePicker: SystemTimePicker,
  };
}
