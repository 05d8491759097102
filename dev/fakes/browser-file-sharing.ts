import type { FileSharing } from '@/lib/services/file-sharing';

export function createBrowserFileSharing(): FileSharing {
  return {};
}
