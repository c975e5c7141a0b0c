import {
  appleAuth,
  appleAuthAndroid,
} from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import { createIdentityService } from './identity';

jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    isSupported: true,
    performRequest: jest.fn(),
    Operation: {},
    Scope: {},
    Error: { CANCELED: '1001' },
  },
  appleAuthAndroid: {
    isSupported: true,
    configure: jest.fn(),
    signIn: jest.fn(),
    ResponseType: {},
    Scope: {},
    Error: { SIGNIN_CANCELLED: 'E_SIGNIN_CANCELLED_ERROR' },
  },
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signOut: jest.fn(),
    signIn: jest.fn(),
  },
}));

const CONFIG = {
  googleWebClientId: 'web-client',
  googleIosClientId: 'ios-client',
  appleServicesId: 'services-id',
  appleRedirectUri: 'https://naklen.test/apple',
};

function createServiceOn(platform, config = CONFIG) {
  jest.replaceProperty(Platform, 'OS', platform);
  return createIdentityService(config);
}

test.each([
  ['ios', CONFIG, ['apple', 'google']],
  ['android', CONFIG, ['apple', 'google']],
  ['ios', { googleWebClientId: 'web-client' }, ['apple']],
  ['android', { googleWebClientId: 'web-client' }, ['google']],
  ['android', {}, []],
])('%s with %j offers %j', (platform, config, expectedProviders) => {
  expect(createServiceOn(platform, config).providers).toEqual(
    expectedProviders,
  );
});

test('Apple on iOS returns the token, the raw nonce and the code', async () => {
  const credential = {
    identityToken: 'token',
    nonce: 'raw',
    authorizationCode: 'code',
  };
  appleAuth.performRequest.mockResolvedValue({
    ...credential,
    user: 'subject',
  });

  expect(await createServiceOn('ios').requestCredential('apple')).toEqual(
    credential,
  );
});

test('Apple on Android also returns the redirect URI', async () => {
  appleAuthAndroid.signIn.mockResolvedValue({
    id_token: 'token',
    nonce: 'raw',
    code: 'code',
  });

  expect(await createServiceOn('android').requestCredential('apple')).toEqual({
    identityToken: 'token',
    nonce: 'raw',
    authorizationCode: 'code',
    redirectUri: CONFIG.appleRedirectUri,
  });
});

test('Google returns its id token', async () => {
  GoogleSignin.signIn.mockResolvedValue({
    type: 'success',
    data: { idToken: 'token' },
  });

  expect(await createServiceOn('android').requestCredential('google')).toEqual({
    identityToken: 'token',
  });
});

test.each([
  ['ios', 'apple'],
  ['android', 'apple'],
  ['android', 'google'],
])('cancelling on %s with %s resolves to null', async (platform, provider) => {
  appleAuth.performRequest.mockRejectedValue({ code: '1001' });
  appleAuthAndroid.signIn.mockRejectedValue(
    new Error('E_SIGNIN_CANCELLED_ERROR'),
  );
  GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });

  expect(
    await createServiceOn(platform).requestCredential(provider),
  ).toBeNull();
});

test('an Apple error other than a cancellation is rethrown', async () => {
  appleAuth.performRequest.mockRejectedValue({ code: '1004' });

  await expect(
    createServiceOn('ios').requestCredential('apple'),
  ).rejects.toEqual({ code: '1004' });
});
