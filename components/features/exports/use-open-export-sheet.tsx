import { useErrorToast } from '@/hooks/use-error-toast';
import { useSheet } from '@/hooks/use-sheet';
import type { JobSummary } from '@/lib/domain/job/job-summary';
import { formatCount } from '@/lib/domain/text/text-format';
import type { ExportFormat } from '@/lib/reports/export-formats';
import { MAX_EXPORT_JOB_COUNT } from '@/lib/stores/export-store';

import { ExportFormatSheet } from './ExportFormatSheet';
import { ExportProgressSheet } from './ExportProgressSheet';

/** Starts an export, or refuses one past the limit. Without `format`, it asks for one. */
export function useOpenExportSheet(): (summaries: JobSummary[], format?: ExportFormat) => void {
  const { openSheet } = useSheet();
  const showError = useErrorToast();
  return (summaries, format) => {
    if (summaries.length > MAX_EXPORT_JOB_COUNT) {
      showError(
        'Too many jobs to export',
        `One export holds up to ${formatCount(MAX_EXPORT_JOB_COUNT, 'job')}, and this has ${formatCount(summaries.length, 'job')}. Export them in smaller groups.`,
      );
    } else if (format) {
      openSheet(<ExportProgressSheet format={format} summaries={summaries} />);
    } else {
      openSheet(<ExportFormatSheet summaries={summaries} />);
    }
  };
}
