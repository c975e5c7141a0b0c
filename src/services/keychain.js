import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const getService = key => `com.naklen.app.${key}`;

/** Secret strings by key. They are left out of backups, so another device cannot restore them. */
export function createKeychain() {
  return {
    async getItem(key) {
      const credentials = await getGenericPassword({
        service: getService(key),
      });
      return credentials ? credentials.password : null;
    },
    setItem: (key, value) =>
      setGenericPassword(key, value, {
        service: getService(key),
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      }),
    removeItem: key => resetGenericPassword({ service: getService(key) }),
  };
}
