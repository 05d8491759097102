export function AuditScreen(): null {
  return null;
}
