import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { keyValueStorage } from '../keyValueStorage';
import { disk, resetDisk } from './reactNativeFsMock';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('./reactNativeFsMock').reactNativeFsMock,
);
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));

beforeEach(resetDisk);

const writeError = new Error('SQLite error');

beforeEach(() =>
  createAsyncStorage.mockReturnValue({
    setMany: () => Promise.reject(writeError),
  }),
);

it('rejects a write to a full disk with diskFull', async () => {
  disk.freeSpace = 0;

  await expect(
    keyValueStorage.openDatabase('user-1').setMany({ a: '1' }),
  ).rejects.toMatchObject({ code: 'diskFull' });
});

it('passes on a write error when the disk has space', async () => {
  await expect(
    keyValueStorage.openDatabase('user-1').setMany({ a: '1' }),
  ).rejects.toBe(writeError);
});
