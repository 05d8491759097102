export function AddPrinterScreen(): null {
  return null;
}
