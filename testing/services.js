import {
  clearAllMockStorages,
  createAsyncStorage,
} from '@react-native-async-storage/async-storage/jest';
import axios, { AxiosError } from 'axios';
import { createFakeBilling } from '../dev/fakeBilling';
import { createFakeIdentity } from '../dev/fakeIdentity';
import { createFakeKeychain } from '../dev/fakeKeychain';
import { createFakePush } from '../dev/fakePush';

const API_URL = 'https://api.test';

afterEach(clearAllMockStorages);

/**
 * `routes` maps `'GET /path'` to a response body, or to a function of the axios request. A
 * function fails the request by throwing `{ status }`; a missing route fails like a lost network.
 */
function createTestApi(routes, requests) {
  async function adapter(request) {
    const name = `${request.method.toUpperCase()} ${request.url}`;
    requests.push(name);
    const route = routes[name];
    if (route === undefined) {
      throw new AxiosError(`No route for ${name}`, 'ERR_NETWORK', request);
    }
    try {
      const data = typeof route === 'function' ? await route(request) : route;
      return { status: 200, data, headers: {}, config: request };
    } catch (response) {
      throw new AxiosError(
        `${name} failed`,
        'ERR_BAD_RESPONSE',
        request,
        null,
        response,
      );
    }
  }
  return axios.create({ baseURL: API_URL, adapter });
}

function createTestMonitor(isOnline) {
  const monitor = {
    subscribeToConnectivity(listener) {
      monitor.setOnline = listener;
      listener(isOnline);
      return () => {};
    },
    subscribeToForeground(listener) {
      monitor.setForeground = listener;
      return () => {};
    },
  };
  return monitor;
}

/** Storage outlives the services within one test, so a second call acts as a relaunch. */
export function createTestServices({
  routes = {},
  isOnline = true,
  ...overrides
} = {}) {
  const requests = [];
  const sockets = [];
  const commonServices = {
    apiUrl: API_URL,
    api: createTestApi(routes, requests),
    storage: createAsyncStorage('state'),
    cacheStorage: createAsyncStorage('cache'),
    deviceMonitor: createTestMonitor(isOnline),
    openUrl: jest.fn(async () => {}),
    openSocket(path) {
      sockets.push({ path, send: jest.fn(), close: jest.fn() });
      return sockets.at(-1);
    },
  };
  return {
    ...commonServices,
    billing: createFakeBilling(commonServices),
    identity: createFakeIdentity(commonServices),
    push: createFakePush(commonServices),
    keychain: createFakeKeychain(),
    systemUi: { setColorScheme: jest.fn(), moveScreenReaderFocus: jest.fn() },
    DatePicker: () => null,
    routes,
    requests,
    sockets,
    ...overrides,
  };
}
