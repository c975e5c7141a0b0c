import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** Unencrypted storage with the keychain's `getItem`, `setItem` and `removeItem`. */
export const createFakeKeychain = () =>
  createAsyncStorage('naklen-fake-keychain');
