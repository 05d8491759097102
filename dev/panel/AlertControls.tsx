import type { DevServices } from '../dev-services';

export function AlertControls(_props: { services: DevServices }): null {
  return null;
}
