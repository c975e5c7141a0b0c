import { screen } from '@testing-library/react-native';
import { palettes } from '../../theme/palettes';
import { pressControl, renderApp } from '../../../testing/renderApp';

async function chooseSetting(rowName, optionName) {
  await renderApp();
  await pressControl('tab', 'Settings');
  await pressControl('button', rowName);
  await pressControl('radio', optionName);
}

test('choosing the dark theme applies its palette', async () => {
  await chooseSetting(/^Theme/, 'Dark');

  expect(screen.getByText('Preferences')).toHaveStyle({
    color: palettes.dark.text,
  });
});

test('choosing Turkish translates the app', async () => {
  await chooseSetting(/^Language/, 'Türkçe');

  expect(screen.getByRole('tab', { name: 'Maçlar' })).toBeOnTheScreen();
});

test('the default sport becomes the selected chip of Matches', async () => {
  await chooseSetting(/^Default sport/, 'Volleyball');

  await pressControl('tab', 'Matches');

  expect(screen.getByRole('button', { name: 'Volleyball' })).toBeSelected();
});
