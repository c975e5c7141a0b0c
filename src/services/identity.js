import {
  appleAuth,
  appleAuthAndroid,
} from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';

/**
 * @typedef {object} IdentityService
 * @property {('apple' | 'google')[]} providers Those that this build and device can use.
 * @property {(provider: string) => Promise<object | null>} requestCredential Opens the
 *   provider's sheet. Resolves to the body of `POST /auth/<provider>`, or to null on cancel.
 */

// Both Apple modules generate the nonce, send Apple its SHA-256 and return the raw value.
async function requestAppleCredentialOnIos() {
  const { identityToken, nonce, authorizationCode } =
    await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.EMAIL],
    });
  return { identityToken, nonce, authorizationCode };
}

async function requestAppleCredentialOnAndroid({
  appleServicesId,
  appleRedirectUri,
}) {
  appleAuthAndroid.configure({
    clientId: appleServicesId,
    redirectUri: appleRedirectUri,
    responseType: appleAuthAndroid.ResponseType.ALL,
    scope: appleAuthAndroid.Scope.EMAIL,
  });
  const response = await appleAuthAndroid.signIn();
  return {
    identityToken: response.id_token,
    nonce: response.nonce,
    authorizationCode: response.code,
    redirectUri: appleRedirectUri,
  };
}

const isAppleCancellation = error =>
  Platform.OS === 'ios'
    ? error.code === appleAuth.Error.CANCELED
    : // The Android module rejects with the constant as the message, not as the code.
      error.message === appleAuthAndroid.Error.SIGNIN_CANCELLED;

async function requestAppleCredential(config) {
  try {
    return await (Platform.OS === 'ios'
      ? requestAppleCredentialOnIos()
      : requestAppleCredentialOnAndroid(config));
  } catch (error) {
    if (isAppleCancellation(error)) {
      return null;
    }
    throw error;
  }
}

async function requestGoogleCredential({
  googleWebClientId,
  googleIosClientId,
}) {
  GoogleSignin.configure({
    webClientId: googleWebClientId,
    iosClientId: googleIosClientId ?? undefined,
  });
  await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
  // Without this, Android reuses the previous account and shows no chooser.
  await GoogleSignin.signOut();
  const response = await GoogleSignin.signIn();
  return response.type === 'cancelled'
    ? null
    : { identityToken: response.data.idToken };
}

function listProviders(config) {
  const isIos = Platform.OS === 'ios';
  const isAvailable = {
    apple: isIos
      ? appleAuth.isSupported
      : appleAuthAndroid.isSupported &&
        config.appleServicesId &&
        config.appleRedirectUri,
    google: config.googleWebClientId && (!isIos || config.googleIosClientId),
  };
  return Object.keys(isAvailable).filter(provider => isAvailable[provider]);
}

/** @returns {IdentityService} */
export function createIdentityService(config) {
  return {
    providers: listProviders(config),
    requestCredential: provider =>
      provider === 'apple'
        ? requestAppleCredential(config)
        : requestGoogleCredential(config),
  };
}
