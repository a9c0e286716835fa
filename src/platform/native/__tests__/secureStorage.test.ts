import * as keychain from 'react-native-keychain';
import { secureStorage } from '../secureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

it('resolves null for an empty keychain', async () => {
  keychain.getGenericPassword.mockResolvedValue(false);

  expect(await secureStorage.getItem('session')).toBeNull();
});

it('stores an item for this device only', async () => {
  keychain.setGenericPassword.mockResolvedValue({ service: 'session' });

  await secureStorage.setItem('session', 'token');

  expect(keychain.setGenericPassword).toHaveBeenLastCalledWith(
    'session',
    'token',
    { service: 'session', accessible: 'thisDeviceOnly' },
  );
});

it('rejects when the keychain stores nothing', async () => {
  keychain.setGenericPassword.mockResolvedValue(false);

  await expect(secureStorage.setItem('session', 'token')).rejects.toThrow(
    'did not store key session',
  );
});
