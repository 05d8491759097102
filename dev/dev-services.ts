import { Platform } from 'react-native';

import { createPhoneServices } from '@/app/device-services';
import type { Services } from '@/lib/services/services';

import { createBrowserServices } from './browser-services';
import {
  createFailableDatabase,
  createFailableStorage,
  type FailableStorage,
} from './fakes/failable-storage';
import { createSimulatedPrinterService } from './fakes/simulated-printer';
import { createSimulatedWatchTransport } from './fakes/simulated-watch';

export interface DevServices extends Services {
  storage: FailableStorage;
  printer: ReturnType<typeof createSimulatedPrinterService>;
  watchTransport: ReturnType<typeof createSimulatedWatchTransport>;
}

export function createDevServices(): DevServices {
  const services = Platform.OS === 'web' ? createBrowserServices() : createPhoneServices();
  const storage = createFailableStorage(services.storage);
  return {
    ...services,
    storage,
    database: createFailableDatabase(services.database, storage.faults),
    printer: createSimulatedPrinterService(),
    watchTransport: createSimulatedWatchTransport(),
  };
}
