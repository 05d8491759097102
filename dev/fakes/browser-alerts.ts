import type { AlertService } from '@/lib/services/alerts';

export function createBrowserAlertService(): AlertService {
  return {};
}
