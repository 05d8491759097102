export function CataloguePage(): null {
  return null;
}
