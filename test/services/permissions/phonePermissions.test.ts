import {getRecordingPermissionsAsync} from 'expo-audio';
import {requestPermissionsAsync} from 'expo-notifications';
import {check, request} from 'react-native-permissions';

import {phonePermissions} from '../../../app/services/permissions/phonePermissions';

jest.mock('expo-audio', () => ({getRecordingPermissionsAsync: jest.fn()}));
jest.mock('expo-notifications', () => ({
  requestPermissionsAsync: jest.fn(async () => ({granted: true})),
}));
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

test.each([
  ['granted', {granted: true, canAskAgain: true}],
  ['undetermined', {granted: false, canAskAgain: true}],
  ['denied', {granted: false, canAskAgain: false}],
])('reports the microphone as %s for %j', async (expected, response) => {
  (getRecordingPermissionsAsync as jest.Mock).mockResolvedValue(response);

  expect(await phonePermissions.getStatus('microphone')).toBe(expected);
});

test.each([
  ['granted', 'granted'],
  ['undetermined', 'denied'],
  ['denied', 'blocked'],
  ['denied', 'unavailable'],
] as const)(
  'reports the camera as %s for the library status %s',
  async (expected, status) => {
    jest.mocked(check).mockResolvedValue(status);

    expect(await phonePermissions.getStatus('camera')).toBe(expected);
  },
);

test('reports a refused prompt as denied even if it can be shown again', async () => {
  jest.mocked(request).mockResolvedValue('denied');

  expect(await phonePermissions.requestPermission('camera')).toBe('denied');
});

test('requests notification alerts and sounds but no badge', async () => {
  await phonePermissions.requestPermission('notifications');

  expect(requestPermissionsAsync).toHaveBeenCalledWith({
    ios: {allowAlert: true, allowSound: true},
  });
});
