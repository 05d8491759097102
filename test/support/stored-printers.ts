import { SIMULATED_PRINTERS } from '@/dev/fakes/simulated-printer';
import { MODEL_LABELS, type PrinterModel } from '@/lib/printing/printer';
import { PRINTERS_KEY } from '@/lib/storage/keys';
import { serializeRecord } from '@/lib/storage/record';
import { PRINTERS_RECORD } from '@/lib/storage/record-types';

import { buildJob, parseTime } from './job-builder';
import { createStoredServices } from './stored-services';

/** Returns fake services with `models` saved, each with a failed check at 07:00. */
export function createServicesWithPrinters(models: PrinterModel[], { hasActiveJob = false } = {}) {
  const services = createStoredServices({ activeJob: hasActiveJob ? buildJob() : undefined });
  const printers = models.map((model) => ({
    ...SIMULATED_PRINTERS[model],
    id: model,
    name: MODEL_LABELS[model],
    lastCheck: { checkedAt: parseTime('07:00'), status: null },
  }));
  services.storage.values.set(
    PRINTERS_KEY,
    serializeRecord(PRINTERS_RECORD, { printers, defaultPrinterId: null }),
  );
  return services;
}
