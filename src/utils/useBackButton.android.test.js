import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { advanceTime, pressControl, renderApp } from '../../testing/renderApp';

async function pressBackButton() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime(1000);
}

test('the back button closes an open sheet and stays on its tab', async () => {
  await renderApp();
  await pressControl('tab', 'Settings');
  await pressControl('button', /^Theme/);

  await pressBackButton();

  expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
});

test('the back button leaves a pushed screen', async () => {
  await renderApp();
  await pressControl('button', 'Search');

  await pressBackButton();

  expect(screen.getByRole('tab', { name: 'Matches' })).toBeSelected();
});

test('the back button returns to the previous onboarding step', async () => {
  await renderApp({ stored: { onboarding: { isCompleted: false } } });
  await pressControl('button', 'Continue');

  await pressBackButton();

  expect(screen.getByRole('checkbox', { name: 'Tennis' })).toBeOnTheScreen();
});
