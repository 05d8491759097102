export function ExportSpreadsheetButton(_props: { jobId: string }): null {
  return null;
}
