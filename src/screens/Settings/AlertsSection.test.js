import { screen } from '@testing-library/react-native';
import { choosePushOutcome, createAlertRoutes } from '../../../testing/alerts';
import { pressControl, renderApp } from '../../../testing/renderApp';

async function requestPermission(pushOutcome) {
  const registrations = [];
  await choosePushOutcome(
    await renderApp({ routes: createAlertRoutes({ registrations }) }),
    pushOutcome,
  );
  await pressControl('tab', 'Settings');
  await pressControl('button', 'Allow notifications');
  return registrations;
}

test.each([
  ['grant', 5],
  ['noToken', 1],
  ['deny', 0],
])(
  'with the outcome %s, %i defaults show as on',
  async (pushOutcome, expectedCount) => {
    await requestPermission(pushOutcome);

    expect(screen.queryAllByRole('switch', { checked: true })).toHaveLength(
      expectedCount,
    );
  },
);

test('allowing notifications in system settings removes the banner', async () => {
  await requestPermission('deny');

  await pressControl('button', 'Open system settings');

  expect(screen.queryByText('Notifications are off')).toBeNull();
});

test('a changed default is registered', async () => {
  const registrations = await requestPermission('grant');

  await pressControl('switch', /^Half-time/);

  expect(registrations.at(-1).rules.preferences).toMatchObject([
    { scope: 'default', halftime: false, goal: null },
  ]);
});
