export function GuidePage(): null {
  return null;
}
