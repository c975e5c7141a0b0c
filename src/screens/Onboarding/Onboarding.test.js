import { screen } from '@testing-library/react-native';
import { TEAMS } from '../../../testing/fixtures';
import { pressControl, renderApp } from '../../../testing/renderApp';

const renderFirstLaunch = () =>
  renderApp({
    stored: { onboarding: { isCompleted: false } },
    routes: { 'GET /teams': { teams: TEAMS } },
  });

async function openAlertsStep() {
  const services = await renderFirstLaunch();
  await pressControl('button', 'Continue');
  await pressControl('button', 'Continue');
  return jest.spyOn(services.push, 'requestPermission');
}

test('the chosen sports lead the chips of Matches', async () => {
  await renderFirstLaunch();

  await pressControl('checkbox', 'Tennis');
  await pressControl('button', 'Skip');

  const [firstChip] = screen.getAllByRole('button', {
    name: /^(Football|Tennis)$/,
  });
  expect(firstChip).toHaveAccessibleName('Tennis');
});

test('a suggested team can be starred', async () => {
  await renderFirstLaunch();
  await pressControl('button', 'Continue');

  await pressControl('button', 'Add Arsenal to favourites');

  expect(
    screen.getByRole('button', { name: 'Remove Arsenal from favourites' }),
  ).toBeOnTheScreen();
});

test('allowing notifications asks the system for permission', async () => {
  const requestPermission = await openAlertsStep();

  await pressControl('button', 'Allow notifications');

  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test('declining notifications leads to Matches without a system prompt', async () => {
  const requestPermission = await openAlertsStep();

  await pressControl('button', 'Not now');

  expect(screen.getByRole('tab', { name: 'Matches' })).toBeSelected();
  expect(requestPermission).not.toHaveBeenCalled();
});

test('onboarding does not return on the next launch', async () => {
  await renderFirstLaunch();
  await pressControl('button', 'Skip');
  screen.unmount();

  await renderFirstLaunch();

  expect(screen.getByRole('tab', { name: 'Matches' })).toBeSelected();
});
