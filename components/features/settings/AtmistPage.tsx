export function AtmistPage(): null {
  return null;
}
