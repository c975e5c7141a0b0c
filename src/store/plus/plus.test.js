import { saveStandInOptions } from '../../../dev/standInOptions';
import { createBillingService } from '../../services/billing';
import {
  createAccountServer,
  createFailingRoute,
  PLUS_ENTITLEMENT,
} from '../../../testing/accountServer';
import { startDevice, startSignedInDevice } from '../../../testing/startDevice';
import { signInRequested, signOutRequested } from '../account/slice';
import { foregroundChanged } from '../device/slice';
import { syncRequested } from '../sync/slice';
import {
  purchaseRequested,
  restoreRequested,
  selectIsPlusActive,
} from './slice';

const chooseOutcome = (device, billingOutcome) =>
  saveStandInOptions(device.services.storage, { billingOutcome });

let server;
beforeEach(() => {
  server = createAccountServer();
});

describe("a guest's purchase", () => {
  let device;
  beforeEach(async () => {
    device = await startDevice(server);
    await device.dispatch(purchaseRequested());
  });

  test('stays active after a relaunch at which the store fails', async () => {
    device.stop();
    const billing = {
      getEntitlement: () => Promise.reject(new Error('offline')),
    };

    expect(
      (await startDevice(server, { billing })).select(selectIsPlusActive),
    ).toBe(true);
  });

  test('ends at launch when the store no longer reports it', async () => {
    device.stop();
    await chooseOutcome(device, 'deny');

    expect((await startDevice(server)).select(selectIsPlusActive)).toBe(false);
  });

  test('expires while the app is open', async () => {
    jest.setSystemTime(new Date(PLUS_ENTITLEMENT.plusExpiresAt));

    await jest.advanceTimersByTimeAsync(60_000);

    expect(device.select(selectIsPlusActive)).toBe(false);
  });

  test('is recorded in the account at sign-in', async () => {
    await device.dispatch(signInRequested('apple'));

    expect(server.user).toMatchObject(PLUS_ENTITLEMENT);
  });

  test('is cleared from the account after a refund', async () => {
    await device.dispatch(signInRequested('apple'));
    await chooseOutcome(device, 'deny');

    await device.dispatch(foregroundChanged(true));

    expect(server.user.plusActive).toBe(false);
    expect(device.select(selectIsPlusActive)).toBe(false);
  });
});

test("the account's Plus applies on a device whose store has no purchase", async () => {
  const device = await startSignedInDevice(
    createAccountServer(PLUS_ENTITLEMENT),
  );

  expect(device.select(selectIsPlusActive)).toBe(true);
  expect(device.services.requests).not.toContain('PUT /me/entitlement');
});

test("the account's Plus leaves the device at sign-out", async () => {
  const device = await startSignedInDevice(
    createAccountServer(PLUS_ENTITLEMENT),
  );

  await device.dispatch(signOutRequested());

  expect(device.select(selectIsPlusActive)).toBe(false);
});

test('a purchase that the server failed to record is recorded after the next sync', async () => {
  const device = await startSignedInDevice(server);
  device.services.routes['PUT /me/entitlement'] = createFailingRoute(503);
  await device.dispatch(purchaseRequested());
  Object.assign(device.services.routes, server.createRoutes());

  await device.dispatch(syncRequested());

  expect(server.user.plusActive).toBe(true);
});

test('a second tap during a slow purchase buys nothing more', async () => {
  const device = await startDevice(server);
  await chooseOutcome(device, 'slow');

  await device.dispatch(purchaseRequested());
  await device.dispatch(purchaseRequested());
  await jest.advanceTimersByTimeAsync(5000);

  expect(
    device.services.requests.filter(name => name.includes('purchases')),
  ).toHaveLength(1);
});

test.each([purchaseRequested(), restoreRequested()])(
  'the release billing service grants nothing on $type',
  async action => {
    const device = await startDevice(server, {
      billing: createBillingService(),
    });

    await device.dispatch(action);

    expect(device.select(selectIsPlusActive)).toBe(false);
  },
);
