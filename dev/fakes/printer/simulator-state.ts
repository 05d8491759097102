import { createStore, type StoreApi } from 'zustand';

import type { BluetoothProblem } from '@/lib/printing/printer-service';

export type PrinterFault =
  | 'poweredOff'
  | 'paperOut'
  | 'coverOpen'
  | 'noReply'
  | 'paperOutWhilePrinting'
  | 'disconnectWhilePrinting';

interface Receipt {
  deviceName: string;
  lines: string[];
}

/** The settings apply to both simulated printers. */
export interface SimulatorState {
  bluetoothProblem: BluetoothProblem | null;
  fault: PrinterFault | null;
  isBatteryLow: boolean;
  /** Delivers each reply one byte per read. */
  splitsReplies: boolean;
  /** Slows scans, connections and writes enough to look at their progress. */
  isSlow: boolean;
  /** One for each connection that printed, oldest first. */
  receipts: Receipt[];
}

export type SimulatorStore = StoreApi<SimulatorState>;

export function createSimulatorStore(): SimulatorStore {
  return createStore<SimulatorState>()(() => ({
    bluetoothProblem: null,
    fault: null,
    isBatteryLow: false,
    splitsReplies: false,
    isSlow: false,
    receipts: [],
  }));
}
