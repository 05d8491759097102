import type { AlertService } from '@/lib/services/alerts';

export function createFakeAlertService(): AlertService {
  return {};
}
