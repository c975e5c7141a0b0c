import { screen } from '@testing-library/react-native';
import {
  createAccountServer,
  createFailingRoute,
} from '../../../testing/accountServer';
import { pressControl, renderApp } from '../../../testing/renderApp';

async function openSignIn(options) {
  const services = await renderApp({
    routes: createAccountServer().createRoutes(),
    ...options,
  });
  await pressControl('tab', 'Settings');
  await pressControl('button', /^Sign in/);
  return services;
}

test('signing in returns to Settings, which shows the email', async () => {
  await openSignIn();

  await pressControl('button', 'Continue with Apple');

  expect(
    screen.getByRole('button', { name: 'Account, fan@example.com' }),
  ).toBeOnTheScreen();
});

test('continuing as a guest returns to Settings with no request', async () => {
  const { requests } = await openSignIn();

  await pressControl('button', 'Continue as guest');

  expect(screen.getByRole('button', { name: /^Sign in/ })).toBeOnTheScreen();
  expect(requests).not.toContain('POST /auth/apple');
});

test('a failed sign-in offers a retry, which signs in', async () => {
  const { routes } = await openSignIn();
  routes['POST /auth/apple'] = createFailingRoute(503);
  await pressControl('button', 'Continue with Apple');
  Object.assign(routes, createAccountServer().createRoutes());

  await pressControl('button', 'Retry');

  expect(screen.getByText('fan@example.com')).toBeOnTheScreen();
});

test('offline, the provider buttons are disabled', async () => {
  await openSignIn({ isOnline: false });

  expect(
    screen.getByRole('button', { name: 'Continue with Google' }),
  ).toBeDisabled();
});

test('a build with no provider says that sign-in is unavailable', async () => {
  await openSignIn({ identity: { providers: [] } });

  expect(
    screen.getByText('Sign-in is not available on this device'),
  ).toBeOnTheScreen();
});
