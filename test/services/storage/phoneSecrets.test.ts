import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import {phoneSecrets} from '../../../app/services/storage/phoneSecrets';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly'},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(async () => ({})),
  resetGenericPassword: jest.fn(),
}));

test('stores a secret under its own service, on this device only', async () => {
  await phoneSecrets.setItem('token', 'value');

  expect(setGenericPassword).toHaveBeenCalledWith('token', 'value', {
    service: 'steplight.token',
    accessible: 'thisDeviceOnly',
  });
});

test('rejects when the keychain does not store the secret', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

  await expect(phoneSecrets.setItem('token', 'value')).rejects.toThrow('token');
});

test('returns null for a missing secret', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false);

  expect(await phoneSecrets.getItem('token')).toBeNull();
});

test('removes only the named secret', async () => {
  await phoneSecrets.removeItem('token');

  expect(resetGenericPassword).toHaveBeenCalledWith({
    service: 'steplight.token',
  });
});
