import { screen } from '@testing-library/react-native';
import { createFakeKeychain } from '../../../dev/fakeKeychain';
import {
  createAccountServer,
  createFailingRoute,
} from '../../../testing/accountServer';
import { pressControl, renderApp } from '../../../testing/renderApp';

async function openAccount() {
  const server = createAccountServer();
  await createFakeKeychain().setItem('sessionToken', 'token');
  const services = await renderApp({
    routes: server.createRoutes(),
    stored: { user: server.user },
  });
  await pressControl('tab', 'Settings');
  await pressControl('button', /^Account/);
  return services;
}

test('a failed sync is shown', async () => {
  const { routes } = await openAccount();
  routes['POST /sync'] = createFailingRoute(503);

  await pressControl('button', 'Sync now');

  expect(screen.getByText('Could not sync')).toBeOnTheScreen();
});

test("signing out returns to a guest's Settings", async () => {
  await openAccount();

  await pressControl('button', /^Sign out/);

  expect(
    screen.getByRole('button', { name: /^(Sign in|Giriş yap)/ }),
  ).toBeOnTheScreen();
});

test('deletion is not requested until it is confirmed', async () => {
  const { requests } = await openAccount();

  await pressControl('button', 'Delete account');
  expect(requests).not.toContain('DELETE /me');
  await pressControl('button', 'Delete my account');

  expect(requests).toContain('DELETE /me');
});

test('a failed deletion is shown in the sheet', async () => {
  const { routes } = await openAccount();
  routes['DELETE /me'] = createFailingRoute(503);

  await pressControl('button', 'Delete account');
  await pressControl('button', 'Delete my account');

  expect(
    screen.getByText('Your account could not be deleted'),
  ).toBeOnTheScreen();
});
