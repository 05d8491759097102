export function HeadingsPage(): null {
  return null;
}
