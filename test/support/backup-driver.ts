import { setNoteText } from '@/lib/domain/job/notes';
import type { ExportFormat } from '@/lib/reports/export-formats';
import { createStores } from '@/lib/stores/create-stores';

import { createStoredServices } from './stored-services';

export const RECOVERY_KEY = '00112233445566778899aabbccddeeff';

export function createBatchOptions(controller = new AbortController()) {
  return { signal: controller.signal, onProgress: jest.fn() };
}

/** The stores of one device, with the steps of a backup and an import. */
export async function createPhone(state: Parameters<typeof createStoredServices>[0] = {}) {
  const services = createStoredServices(state);
  const stores = createStores(services);
  await stores.loadStores();

  function getLastSharedBytes() {
    return services.fileSharing.sharedFiles.at(-1)!.bytes;
  }

  async function openFile(bytes: Uint8Array, key: string | undefined) {
    services.filePicking.nextFile = bytes;
    return stores.backup.openFile((await services.filePicking.pickFile())!, key);
  }

  return {
    ...stores,
    services,
    openFile,

    async createBackup(jobIds?: string[], key = RECOVERY_KEY) {
      const backup = await stores.backup.writeBackup({ key, jobIds }, createBatchOptions());
      await backup.share();
      await backup.markAsSent();
      return getLastSharedBytes();
    },

    async importFile(bytes: Uint8Array, key = RECOVERY_KEY) {
      return stores.backup.importJobs(await openFile(bytes, key), createBatchOptions());
    },

    async exportAllJobs(format: ExportFormat) {
      const summaries = await stores.history.listJobs();
      await (await stores.exports.writeExport(format, summaries, createBatchOptions()))!.share();
      return getLastSharedBytes();
    },

    async setDebrief(jobId: string, text: string) {
      await stores.jobs.loadJob(jobId);
      stores.jobs.updateJob(jobId, (job) => setNoteText(job, 'debrief', text));
      await stores.activeState.flush();
    },

    async getDebrief(jobId: string) {
      const result = await stores.jobs.readJob(jobId);
      if (result.status !== 'valid') throw new Error(`Job "${jobId}" is "${result.status}"`);
      return result.data.notes.find(({ headingId }) => headingId === 'debrief')?.text;
    },
  };
}
