export function WatchSettingsPage(): null {
  return null;
}
