import type { FileSharing } from './file-sharing';

export function createDeviceFileSharing(): FileSharing {
  return {};
}
