import { fireEvent, screen } from '@testing-library/react-native';
import {
  openScreen,
  pressControl,
  renderApp,
} from '../../../testing/renderApp';

async function openThemeSheet() {
  await renderApp();
  await pressControl('tab', 'Settings');
  await pressControl('button', /^Theme/);
}

const querySettingsTab = () => screen.queryByRole('tab', { name: 'Settings' });

test('an open sheet hides the screen behind it from screen readers', async () => {
  await openThemeSheet();

  expect(querySettingsTab()).toBeNull();
});

test("VoiceOver's escape gesture closes the sheet", async () => {
  await openThemeSheet();

  fireEvent(screen.getByLabelText('Theme'), 'accessibilityEscape');

  expect(querySettingsTab()).toBeOnTheScreen();
});

test("screen readers get none of the library's English labels", async () => {
  await openThemeSheet();

  expect(screen.queryAllByLabelText(/bottom sheet/i)).toEqual([]);
});

test('a sheet closes when another screen opens', async () => {
  await openThemeSheet();

  await openScreen('Search');

  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
});
