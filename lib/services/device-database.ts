import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import type { DatabaseService } from '@/lib/storage/database';
import { getPrivateDirectory } from '@/modules/private-directory';

const FILE_NAME = 'jobs.db';

export const deviceDatabase: DatabaseService = {
  async openConnection() {
    // iCloud backs up expo-sqlite's default directory. On Android the manifest excludes every file.
    const directory =
      Platform.OS === 'ios' ? await getPrivateDirectory().prepareDirectory('Jobs') : undefined;
    // A shared connection is reference counted, so closing it might not end its transaction.
    return openDatabaseAsync(FILE_NAME, { useNewConnection: true }, directory);
  },
};
