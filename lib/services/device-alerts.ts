import type { AlertService } from './alerts';

export function createDeviceAlertService(): AlertService {
  return {};
}
