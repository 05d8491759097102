import type { IconName } from '@/components/primitives/display/Icon';
import type { ExportFormat } from '@/lib/reports/export-formats';

export const FORMAT_APPEARANCE: Record<ExportFormat, { label: string; icon: IconName }> = {
  text: { label: 'Text', icon: 'file-document-outline' },
  spreadsheet: { label: 'Spreadsheet', icon: 'table' },
  archive: { label: 'Archive', icon: 'folder-zip-outline' },
  audit: { label: 'Audit sheet', icon: 'chart-box-outline' },
};
