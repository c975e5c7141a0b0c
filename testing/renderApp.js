import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../src/App';
import { navigationRef } from '../src/navigation/navigationRef';
import { DEFAULT_SETTINGS } from '../src/store/records/settings';
import { createTestServices } from './services';

const TRANSITION_MS = 600;

export const advanceTime = milliseconds =>
  act(() => jest.advanceTimersByTimeAsync(milliseconds));

/**
 * Renders the whole app in English, past onboarding. `stored` presets persisted entries by key;
 * the other options are those of `createTestServices`.
 */
export async function renderApp({ stored, ...options } = {}) {
  const services = createTestServices(options);
  const entries = {
    onboarding: { isCompleted: true },
    ...stored,
    settings: { ...DEFAULT_SETTINGS, language: 'en', ...stored?.settings },
  };
  for (const [key, data] of Object.entries(entries)) {
    if (!(await services.storage.getItem(key))) {
      await services.storage.setItem(key, JSON.stringify({ version: 1, data }));
    }
  }
  render(<App services={services} />);
  await advanceTime(0);
  await advanceTime(TRANSITION_MS);
  return services;
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(TRANSITION_MS);
}

export async function openScreen(name, params) {
  act(() => navigationRef.navigate(name, params));
  await advanceTime(TRANSITION_MS);
}
