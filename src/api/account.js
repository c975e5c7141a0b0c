/** @typedef {import('./schema').components['schemas']['UserProfile']} User */
/** @typedef {import('./schema').components['schemas']['SyncRequest']} SyncRequest */
/** @typedef {import('./schema').components['schemas']['SyncResponse']} SyncResponse */

const readData = response => response.data;

/** Sends `token` as a bearer on every later request; null sends none. */
export function setSessionToken(api, token) {
  if (token) {
    api.defaults.headers.common.Authorization = `Bearer ${token}`;
  } else {
    delete api.defaults.headers.common.Authorization;
  }
}

export const isUnauthorizedError = error => error.response?.status === 401;

/** @returns {Promise<import('./schema').components['schemas']['SignInResult']>} */
export const postSignIn = (api, provider, credential) =>
  api.post(`/auth/${provider}`, credential).then(readData);

/**
 * @param {SyncRequest} request
 * @returns {Promise<SyncResponse>}
 */
export const postSync = (api, request) =>
  api.post('/sync', request).then(readData);

/** @returns {Promise<User>} */
export const putEntitlement = (api, entitlement) =>
  api.put('/me/entitlement', entitlement).then(readData);

/** `language` is that of the confirmation mail. */
export const deleteAccount = (api, language) =>
  api.delete('/me', { params: { language } });
