export function OnSceneAlerts(): null {
  return null;
}
