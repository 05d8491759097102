import { useToast } from '@/hooks/use-toast';
import type { WrittenExport } from '@/lib/stores/export-store';

interface ExportFeedback {
  shareExport: (writtenExport: WrittenExport) => void;
  reportWriteFailure: () => void;
}

export function useExportFeedback(): ExportFeedback {
  const showToast = useToast();
  return {
    shareExport({ share }) {
      share().catch(() => showToast('error', 'Could not share', 'Nothing was shared. Try again.'));
    },
    reportWriteFailure() {
      showToast(
        'error',
        'Could not write the file',
        'Nothing was shared. Free some storage and try again.',
      );
    },
  };
}
