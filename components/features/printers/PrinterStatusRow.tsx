export function PrinterStatusRow(): null {
  return null;
}
