import type { Timestamp } from '@/lib/domain/time/timestamp';

export const PRINTER_MODELS = ['SPP-R310', 'ZQ220Plus'] as const;
/** Bluetooth Classic on Android, ExternalAccessory on iOS, and Bluetooth Low Energy on iOS. */
export const TRANSPORTS = ['spp', 'accessory', 'ble'] as const;
export const PAPER_STATES = ['ok', 'out', 'unknown'] as const;
export const BATTERY_LEVELS = ['full', 'high', 'medium', 'low'] as const;

export type PrinterModel = (typeof PRINTER_MODELS)[number];
export type Transport = (typeof TRANSPORTS)[number];
export type BatteryLevel = (typeof BATTERY_LEVELS)[number];

export const MODEL_LABELS: Record<PrinterModel, string> = {
  'SPP-R310': 'Bixolon SPP-R310',
  ZQ220Plus: 'Zebra ZQ220 Plus',
};

export const MODELS_BY_TRANSPORT: Record<Transport, readonly PrinterModel[]> = {
  spp: PRINTER_MODELS,
  accessory: ['SPP-R310'],
  ble: ['ZQ220Plus'],
};

const NAME_PATTERNS: Record<PrinterModel, RegExp> = {
  'SPP-R310': /SPP-R310/i,
  ZQ220Plus: /^XXZ|ZQ220/i,
};

export interface BluetoothDevice {
  transport: Transport;
  address: string;
  /** The name that the device broadcasts. */
  deviceName: string;
}

export interface Printer extends BluetoothDevice {
  model: PrinterModel;
}

export interface PaperStatus {
  paper: (typeof PAPER_STATES)[number];
  isCoverOpen: boolean;
}

/** Each field is null unless the printer reported it. */
export interface BatteryStatus {
  batteryPercent: number | null;
  batteryLevel: BatteryLevel | null;
}

export type PrinterStatus = PaperStatus & BatteryStatus;

export interface PrinterCheck {
  checkedAt: Timestamp;
  /** Null if the connection failed. */
  status: PrinterStatus | null;
}

export interface SavedPrinter extends Printer {
  id: string;
  name: string;
  lastCheck: PrinterCheck;
}

export const UNKNOWN_STATUS: PrinterStatus = {
  paper: 'unknown',
  isCoverOpen: false,
  batteryPercent: null,
  batteryLevel: null,
};

const LOW_BATTERY_PERCENT = 20;

export function isBatteryLow({ batteryPercent, batteryLevel }: BatteryStatus): boolean {
  return (
    batteryLevel === 'low' || (batteryPercent !== null && batteryPercent <= LOW_BATTERY_PERCENT)
  );
}

/** An open cover comes first, because it also lifts the paper off its sensor. */
export function getPaperFault({
  paper,
  isCoverOpen,
}: PaperStatus): 'coverOpen' | 'paperOut' | null {
  if (isCoverOpen) return 'coverOpen';
  return paper === 'out' ? 'paperOut' : null;
}

/** Only a hint: an owner can change `deviceName`. */
export function guessModel({ transport, deviceName }: BluetoothDevice): PrinterModel | null {
  return (
    MODELS_BY_TRANSPORT[transport].find((model) => NAME_PATTERNS[model].test(deviceName)) ?? null
  );
}

export function isSameDevice(first: BluetoothDevice, second: BluetoothDevice): boolean {
  return first.transport === second.transport && first.address === second.address;
}
