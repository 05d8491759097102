export function WatchStatusRow(): null {
  return null;
}
