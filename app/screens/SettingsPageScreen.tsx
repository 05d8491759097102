export function SettingsPageScreen(): null {
  return null;
}
