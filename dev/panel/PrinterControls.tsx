import type { DevServices } from '../dev-services';

export function PrinterControls(_props: { services: DevServices }): null {
  return null;
}
