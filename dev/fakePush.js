import { v4 as createUuid } from 'uuid';
import {
  createEmitter,
  createFakeNotificationCenter,
} from './fakeNotificationCenter';
import { readStandInOptions, saveStandInOptions } from './standInOptions';

/** The values of the `pushOutcome` option. `noToken` behaves as the release build does. */
export const PUSH_OUTCOMES = ['grant', 'deny', 'noToken'];

const TOKEN_KEY = 'development.pushToken';
const RECONNECT_DELAY_MS = 2000;

/**
 * Receives pushes from the stand-in gateway. On a phone `nativePush` asks for the permission and
 * displays them; elsewhere a fake notification centre does.
 */
export function createFakePush({ storage, openSocket, nativePush }) {
  const system = nativePush ?? createFakeNotificationCenter();
  const messages = createEmitter();
  let socket = null;

  function connectToGateway(token) {
    socket = openSocket(`/dev/push-gateway/devices/${token}`);
    socket.onmessage = ({ data }) => messages.emit(JSON.parse(data));
    socket.onclose = () =>
      setTimeout(connectToGateway, RECONNECT_DELAY_MS, token);
  }

  const readOutcome = async () =>
    (await readStandInOptions(storage)).pushOutcome;

  /** The token is fixed for an install, and exists once the permission was granted. */
  async function requestPermission() {
    const isGranted =
      (await readOutcome()) !== 'deny' && (await system.requestPermission());
    if (isGranted && !(await storage.getItem(TOKEN_KEY))) {
      await storage.setItem(TOKEN_KEY, `fake-${createUuid()}`);
    }
    return isGranted;
  }

  return {
    ...system,
    requestPermission,
    hasPermission: async () =>
      (await readOutcome()) !== 'deny' &&
      Boolean(await storage.getItem(TOKEN_KEY)) &&
      system.hasPermission(),
    /** Acts as a user who allows notifications in the system's settings. */
    async openSettings() {
      const options = await readStandInOptions(storage);
      await saveStandInOptions(storage, { ...options, pushOutcome: 'grant' });
      if (!(await requestPermission())) {
        await system.openSettings();
      }
    },
    async getToken() {
      const token = await storage.getItem(TOKEN_KEY);
      if ((await readOutcome()) === 'noToken') {
        return null;
      }
      if (!socket) {
        connectToGateway(token);
      }
      return token;
    },
    onMessage: messages.subscribe,
    /** Delivers a scripted {@link import('../src/services/push').PushMessage}. */
    emitMessage: messages.emit,
  };
}
