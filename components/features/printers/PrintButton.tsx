import type { ReportDocument } from '@/lib/reports/report-model';

export function PrintButton(_props: { buildDocument: () => ReportDocument }): null {
  return null;
}
