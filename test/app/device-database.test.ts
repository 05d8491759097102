import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import { deviceDatabase } from '@/lib/services/device-database';

const DIRECTORY_URL = 'file:///app/Library/Application%20Support/Jobs/';
const mockPrepareDirectory = jest.fn();

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('@/modules/private-directory', () => ({
  getPrivateDirectory: () => ({ prepareDirectory: mockPrepareDirectory }),
}));

beforeEach(() => {
  jest.clearAllMocks();
  mockPrepareDirectory.mockResolvedValue(DIRECTORY_URL);
});

test.each([
  ['ios', 'the directory that is excluded from backup', DIRECTORY_URL],
  ['android', 'the default directory', undefined],
] as const)('on %s the database opens in %s', async (platform, _description, directory) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await deviceDatabase.openConnection();
  expect(openDatabaseAsync).toHaveBeenCalledWith('jobs.db', { useNewConnection: true }, directory);
});

test('on iOS no database is created if its directory cannot be excluded from backup', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  mockPrepareDirectory.mockRejectedValue(new Error('No space left on device'));
  await deviceDatabase.openConnection().catch(() => undefined);
  expect(openDatabaseAsync).not.toHaveBeenCalled();
});
