import { randomUUID } from 'expo-crypto';
import { Directory, File, type FileHandle, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { ExportFile, FileSharing, ShareResult } from './file-sharing';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

// Only React Native's own share sheet reports a cancellation, and it takes a file only on iOS.
async function shareFile({ uri, name }: File, mimeType: string): Promise<ShareResult> {
  if (Platform.OS === 'ios') {
    const { action } = await Share.share({ url: uri });
    return action === Share.sharedAction ? 'sent' : 'cancelled';
  }
  await shareAsync(uri, { mimeType, dialogTitle: name });
  return 'unknown';
}

function createFile(fileName: string): ExportFile {
  // One directory per export: another app may still be reading an earlier file of the same name.
  const directory = new Directory(getExportDirectory(), randomUUID());
  const file = new File(directory, fileName);
  file.create({ intermediates: true });
  let handle: FileHandle | null = file.open();

  function close(): void {
    const openHandle = handle;
    handle = null;
    openHandle?.close();
  }

  return {
    close,
    appendBytes(bytes) {
      if (!handle) throw new Error(`Cannot append to closed file "${fileName}"`);
      handle.writeBytes(bytes);
    },
    share: (mimeType) => shareFile(file, mimeType),
    delete() {
      close();
      directory.delete();
    },
  };
}

function deleteAllFiles(): void {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

export function createDeviceFileSharing(): FileSharing {
  return { createFile, deleteAllFiles };
}
