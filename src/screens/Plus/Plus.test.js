import { screen } from '@testing-library/react-native';
import { saveStandInOptions } from '../../../dev/standInOptions';
import { createBillingService, NO_ENTITLEMENT } from '../../services/billing';
import { createAccountServer } from '../../../testing/accountServer';
import {
  advanceTime,
  openScreen,
  pressControl,
  renderApp,
} from '../../../testing/renderApp';

async function openPaywall({ billingOutcome = 'grant', ...options } = {}) {
  const services = await renderApp({
    routes: createAccountServer().createRoutes(),
    ...options,
  });
  await saveStandInOptions(services.storage, { billingOutcome });
  await openScreen('Plus');
  return services;
}

test("the paywall shows the store's price", async () => {
  await openPaywall();

  expect(screen.getByText('₺49,99 / month')).toBeOnTheScreen();
});

test.each(['Get Plus', 'Restore purchases'])(
  'a granted "%s" shows the badge and the expiry',
  async name => {
    await openPaywall();

    await pressControl('button', name);

    expect(screen.getByText('Plus active')).toBeOnTheScreen();
    expect(screen.getByText('Valid until 16 February 2027')).toBeOnTheScreen();
  },
);

test.each([
  ['deny', 'The payment was not approved'],
  ['cancel', 'Purchase cancelled'],
  ['refuse', 'The store refused the request'],
])(
  'the outcome "%s" shows "%s" and allows another attempt',
  async (billingOutcome, message) => {
    await openPaywall({ billingOutcome });

    await pressControl('button', 'Get Plus');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Get Plus' })).toBeEnabled();
  },
);

test('a slow store shows progress until it grants', async () => {
  await openPaywall({ billingOutcome: 'slow' });

  await pressControl('button', 'Get Plus');
  expect(
    screen.getByRole('button', { name: 'Waiting for the store' }),
  ).toBeBusy();
  await advanceTime(5000);

  expect(screen.getByText('Plus active')).toBeOnTheScreen();
});

test('restoring with no purchase says so', async () => {
  const { routes } = await openPaywall();
  routes['GET /dev/purchases/taraftar'] = NO_ENTITLEMENT;

  await pressControl('button', 'Restore purchases');

  expect(screen.getByText('No subscription to restore')).toBeOnTheScreen();
});

test.each([
  [
    'the release billing service',
    { billing: createBillingService() },
    'Plus is not on sale yet',
  ],
  [
    'no connection',
    { isOnline: false },
    'Connect to the internet to buy or restore Plus.',
  ],
])('with %s there is no buy button', async (_condition, options, message) => {
  await openPaywall(options);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Get Plus' })).toBeNull();
});
