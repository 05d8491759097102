export function VitalsFormScreen(): null {
  return null;
}
