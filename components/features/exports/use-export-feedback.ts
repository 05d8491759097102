import { useErrorToast } from '@/hooks/use-error-toast';
import { useShareFailureToast } from '@/hooks/use-share-failure-toast';
import type { WrittenExport } from '@/lib/stores/export-store';

interface ExportFeedback {
  shareExport: (writtenExport: WrittenExport) => void;
  reportWriteFailure: () => void;
}

export function useExportFeedback(): ExportFeedback {
  const showError = useErrorToast();
  const showShareFailure = useShareFailureToast();
  return {
    shareExport({ share }) {
      share().catch(showShareFailure);
    },
    reportWriteFailure() {
      showError('Could not write the file', 'Nothing was shared. Free some storage and try again.');
    },
  };
}
