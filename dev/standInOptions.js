const OPTIONS_KEY = 'development.options';

const SLOW_REPLY_MS = 5000;

export const DEFAULT_OPTIONS = {
  // The test login, and the account at the stand-in store.
  username: 'taraftar',
  identityOutcome: 'accept',
  billingOutcome: 'grant',
  pushOutcome: 'grant',
};

/** What the development menu has chosen on this device. */
export async function readStandInOptions(storage) {
  return {
    ...DEFAULT_OPTIONS,
    ...JSON.parse(await storage.getItem(OPTIONS_KEY)),
  };
}

export const saveStandInOptions = (storage, options) =>
  storage.setItem(OPTIONS_KEY, JSON.stringify(options));

export const waitForSlowReply = () =>
  new Promise(resolve => setTimeout(resolve, SLOW_REPLY_MS));
