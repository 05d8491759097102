import { randomUUID } from 'node:crypto';

import { createSimulatedPrinterService } from '@/dev/fakes/simulated-printer';
import { createSimulatedWatchTransport } from '@/dev/fakes/simulated-watch';
import { systemClock } from '@/lib/services/clock';
import type { AuthenticationResult } from '@/lib/services/device-lock';

import { createFakeAlertService } from './fake-alerts';
import { createFakeFilePicking } from './fake-file-picking';
import { createFakeFileSharing } from './fake-file-sharing';
import { createMemoryDatabase } from './memory-database';
import { createMemoryStorage } from './memory-storage';
import { nodeEncryption } from './node-encryption';

/** The clock follows Jest's fake timers. */
export function createFakeServices(
  storage = createMemoryStorage(),
  database = createMemoryDatabase(),
) {
  return {
    storage,
    database,
    clock: { ...systemClock },
    createId: () => randomUUID(),
    haptics: { playHaptic: jest.fn() },
    textSharing: { shareText: jest.fn(async (_title: string, _text: string) => undefined) },
    deviceLock: {
      authenticate: jest.fn(async (_prompt: string): Promise<AuthenticationResult> => 'succeeded'),
      setHiddenInAppSwitcher: jest.fn(async (_isHidden: boolean) => undefined),
    },
    encryption: nodeEncryption,
    filePicking: createFakeFilePicking(),
    fileSharing: createFakeFileSharing(),
    alerts: createFakeAlertService(),
    printer: createSimulatedPrinterService(),
    watchTransport: createSimulatedWatchTransport(),
    TimePicker: () => null,
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
