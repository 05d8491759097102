import type { FileSharing } from '@/lib/services/file-sharing';

export function createFakeFileSharing(): FileSharing {
  return {};
}
