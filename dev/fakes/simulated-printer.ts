import type { BluetoothAdapter } from '@/lib/printing/bluetooth/bluetooth';
import { createPrinterService } from '@/lib/printing/create-printer-service';
import type { BluetoothDevice, Printer, PrinterModel } from '@/lib/printing/printer';
import type { PrinterService } from '@/lib/printing/printer-service';
import { waitForDelay } from '@/lib/printing/timers';

import { createSimulatedSession, type SimulatedSession } from './printer/simulated-session';
import { createSimulatorStore, type SimulatorStore } from './printer/simulator-state';

export const SIMULATED_PRINTERS: Record<PrinterModel, Printer> = {
  'SPP-R310': {
    model: 'SPP-R310',
    transport: 'spp',
    address: '74:F0:7D:00:00:01',
    deviceName: 'SPP-R310_050123',
  },
  ZQ220Plus: {
    model: 'ZQ220Plus',
    transport: 'spp',
    address: 'AC:3F:A4:00:00:02',
    deviceName: 'XXZSV231200456',
  },
};

const OTHER_DEVICE: BluetoothDevice = {
  transport: 'spp',
  address: '00:1A:7D:00:00:03',
  deviceName: 'Vehicle hands-free',
};

const LATENCIES_MS = { scan: 400, connect: 200, write: 10 };
const SLOW_LATENCY_FACTOR = 25;

function createSimulatedAdapter(simulator: SimulatorStore): BluetoothAdapter {
  const printers = Object.values(SIMULATED_PRINTERS);
  let session: SimulatedSession | undefined;

  function simulateLatency(step: keyof typeof LATENCIES_MS): Promise<void> {
    return waitForDelay(
      LATENCIES_MS[step] * (simulator.getState().isSlow ? SLOW_LATENCY_FACTOR : 1),
    );
  }

  function isPoweredOff(): boolean {
    return simulator.getState().fault === 'poweredOff';
  }

  function getSession(address: string): SimulatedSession {
    if (!session || isPoweredOff()) throw new Error(`Not connected to address ${address}`);
    return session;
  }

  return {
    transport: 'spp',
    stopScan: () => Promise.resolve(),

    async scanDevices(onDevice) {
      await simulateLatency('scan');
      if (isPoweredOff()) return;
      for (const { transport, address, deviceName } of [...printers, OTHER_DEVICE])
        onDevice({ transport, address, deviceName });
    },

    async connectDevice(address) {
      await simulateLatency('connect');
      const printer = printers.find((candidate) => candidate.address === address);
      if (!printer || isPoweredOff() || session)
        throw new Error(`Connection refused by address ${address}`);
      session = createSimulatedSession(printer, simulator);
    },

    async writeBytes(address, bytes) {
      await simulateLatency('write');
      getSession(address).receiveBytes(bytes);
    },

    readBytes: async (address) => getSession(address).takeReplyBytes(),

    async disconnectDevice() {
      session?.closeSession();
      session = undefined;
    },
  };
}

/** The real service and drivers, over a byte-level simulator of each printer. */
export function createSimulatedPrinterService(): PrinterService & { simulator: SimulatorStore } {
  const simulator = createSimulatorStore();
  const service = createPrinterService({
    adapters: [createSimulatedAdapter(simulator)],
    requestAccess: async () => simulator.getState().bluetoothProblem,
    // Stands for the user granting the permission there.
    openSettings: async () => simulator.setState({ bluetoothProblem: null }),
  });
  return { ...service, simulator };
}
