import { readStandInOptions, waitForSlowReply } from './standInOptions';

export const IDENTITY_OUTCOMES = ['accept', 'cancel', 'slow', 'refuse', 'fail'];

const NONCE = 'development-nonce';

/**
 * Stands in for both sign-in sheets. The development server signs the identity token.
 * @returns {import('../src/services/identity').IdentityService}
 */
export function createFakeIdentity({ api, storage }) {
  return {
    providers: ['apple', 'google'],
    async requestCredential(provider) {
      const { identityOutcome, username } = await readStandInOptions(storage);
      if (identityOutcome === 'cancel') {
        return null;
      }
      if (identityOutcome === 'fail') {
        throw new Error(`The ${provider} sheet failed`);
      }
      if (identityOutcome === 'refuse') {
        return { identityToken: 'unsigned-token', nonce: NONCE };
      }
      if (identityOutcome === 'slow') {
        await waitForSlowReply();
      }
      const { data } = await api.post(`/dev/identity/${provider}`, {
        username,
        nonce: NONCE,
      });
      return { identityToken: data.identityToken, nonce: NONCE };
    },
  };
}
