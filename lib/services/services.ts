import type { PrinterService } from '@/lib/printing/printer-service';
import type { DatabaseService } from '@/lib/storage/database';
import type { KeyValueStorage } from '@/lib/storage/key-value-storage';
import type { WatchTransport } from '@/lib/watch/protocol/watch-transport';

import type { AlertService } from './alerts';
import type { Clock } from './clock';
import type { DeviceLock } from './device-lock';
import type { Encryption } from './encryption';
import type { FilePicking } from './file-picking';
import type { FileSharing } from './file-sharing';
import type { Haptics } from './haptics';
import type { TextSharing } from './text-sharing';
import type { TimePickerComponent } from './time-picker';

/** Every device dependency. Each entry point passes its own implementations to `App`. */
export interface Services {
  storage: KeyValueStorage;
  database: DatabaseService;
  clock: Clock;
  createId: () => string;
  haptics: Haptics;
  textSharing: TextSharing;
  deviceLock: DeviceLock;
  encryption: Encryption;
  filePicking: FilePicking;
  fileSharing: FileSharing;
  alerts: AlertService;
  printer: PrinterService;
  watchTransport: WatchTransport;
  TimePicker: TimePickerComponent;
}
