import { createAppStore } from '../src/store';
import { createTestServices } from './services';

const stopFunctions = [];

afterEach(() => stopFunctions.splice(0).forEach(stop => stop()));

/** Starts the real store on test services. `options` are those of `createTestServices`. */
export async function startStore(options) {
  const services = createTestServices(options);
  const store = createAppStore(services);
  const stop = store.start();
  stopFunctions.push(stop);
  await jest.advanceTimersByTimeAsync(0);
  return { store, services, stop };
}
