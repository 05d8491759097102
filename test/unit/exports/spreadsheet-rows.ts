import type { Job } from '@/lib/domain/job/job';
import { encodeJobSpreadsheet } from '@/lib/reports/export-formats';

import { parseCsv } from '../../support/export-files';
import { parseTime } from '../../support/job-builder';

export const NOW = parseTime('12:00');

export function exportRows(job: Job) {
  return parseCsv(encodeJobSpreadsheet(job, NOW));
}
