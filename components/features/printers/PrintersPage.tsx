export function PrintersPage(): null {
  return null;
}
