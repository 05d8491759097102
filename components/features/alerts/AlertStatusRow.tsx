export function AlertStatusRow(): null {
  return null;
}
