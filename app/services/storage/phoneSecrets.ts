import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type {KeyValueStore} from './KeyValueStore';

/** The keychain holds one password per service, so each key is a service. */
const getServiceName = (key: string) => `steplight.${key}`;

export const phoneSecrets: KeyValueStore = {
  async getItem(key) {
    const credentials = await getGenericPassword({
      service: getServiceName(key),
    });
    return credentials ? credentials.password : null;
  },

  async setItem(key, value) {
    const result = await setGenericPassword(key, value, {
      service: getServiceName(key),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`The keychain did not store key "${key}"`);
    }
  },

  async removeItem(key) {
    await resetGenericPassword({service: getServiceName(key)});
  },
};
