import { Platform } from 'react-native';
import { request } from 'react-native-permissions';
import { permissions } from '../permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

it.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
])('maps the system status %s to %s', async (systemStatus, expectedStatus) => {
  request.mockResolvedValue(systemStatus);

  expect(await permissions.requestPermission('photoLibrary')).toBe(
    expectedStatus,
  );
});

it.each([
  ['ios', 'ios.permission.CAMERA'],
  ['android', 'android.permission.CAMERA'],
])('on %s requests %s', async (os, expectedPermission) => {
  jest.replaceProperty(Platform, 'OS', os);

  await permissions.requestPermission('camera');

  expect(request).toHaveBeenCalledWith(expectedPermission);
});

it('grants the photo library on Android without a request', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(await permissions.requestPermission('photoLibrary')).toBe('granted');
  expect(request).not.toHaveBeenCalled();
});
