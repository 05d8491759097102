import type { DevServices } from '../dev-services';

export function WatchControls(_props: { services: DevServices }): null {
  return null;
}
