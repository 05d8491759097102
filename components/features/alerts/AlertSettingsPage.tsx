export function AlertSettingsPage(): null {
  return null;
}
