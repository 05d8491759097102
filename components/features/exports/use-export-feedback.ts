import { useShareFailureToast } from '@/hooks/use-share-failure-toast';
import { useToast } from '@/hooks/use-toast';
import type { WrittenExport } from '@/lib/stores/export-store';

interface ExportFeedback {
  shareExport: (writtenExport: WrittenExport) => void;
  reportWriteFailure: () => void;
}

export function useExportFeedback(): ExportFeedback {
  const showToast = useToast();
  const showShareFailure = useShareFailureToast();
  return {
    shareExport({ share }) {
      share().catch(showShareFailure);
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
