import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { documentPicker } from '../documentPicker';
import { resetDisk } from './reactNativeFsMock';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('./reactNativeFsMock').reactNativeFsMock,
);
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: { csv: ['text/csv'], plainText: 'text/plain' },
}));

beforeEach(resetDisk);

beforeEach(() =>
  pick.mockResolvedValue([
    { uri: 'content://downloads/7', name: 'Prices.csv' },
  ]),
);

it('resolves a local copy with the original name', async () => {
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///cache/1/import.csv' },
  ]);

  expect(await documentPicker.pickCsvFile()).toEqual({
    path: '/cache/1/import.csv',
    name: 'Prices.csv',
    sizeBytes: 3,
  });
});

it('resolves null on cancel', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await documentPicker.pickCsvFile()).toBeNull();
});

it('rejects when the copy fails', async () => {
  keepLocalCopy.mockResolvedValue([
    { status: 'error', copyError: 'Provider is offline' },
  ]);

  await expect(documentPicker.pickCsvFile()).rejects.toThrow(
    'Provider is offline',
  );
});
