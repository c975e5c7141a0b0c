import fc from 'fast-check';
import { createAccountServer } from '../../../testing/accountServer';
import {
  getTeamTarget,
  startSignedInDevice,
} from '../../../testing/startDevice';
import {
  favoriteAdded,
  favoriteRemoved,
  favoritesReordered,
} from '../records/favorites';
import { settingsChanged } from '../records/settings';
import { syncRequested } from './slice';

const PROPERTY_OPTIONS = { seed: 20270117, numRuns: 60 };
const SETTLING_TIME_MS = 125_000;

/** How a device's requests reach the server; `respond` is the server's handler. */
const NETWORKS = {
  reliable: respond => respond,
  dropsRequests: () => () => Promise.reject({ status: 503 }),
  dropsResponses: respond => request =>
    Promise.reject({ status: 504, data: respond(request) }),
  duplicates: respond => request => respond(request) && respond(request),
  delays: respond => request =>
    new Promise(resolve => setTimeout(resolve, 5, respond(request))),
};

const createEdit = {
  toggle: (teamIds, teamId) =>
    (teamIds.includes(teamId) ? favoriteRemoved : favoriteAdded)(
      getTeamTarget(teamId),
    ),
  reorder: teamIds =>
    favoritesReordered({
      targetType: 'team',
      targetIds: [...teamIds].reverse(),
    }),
  changeSetting: (_teamIds, teamId) => settingsChanged({ platforms: [teamId] }),
  sync: () => syncRequested(),
};

const stepLists = fc.array(
  fc.record({
    deviceIndex: fc.nat(2),
    network: fc.constantFrom(...Object.keys(NETWORKS)),
    edit: fc.constantFrom(...Object.keys(createEdit)),
    teamId: fc.constantFrom('arsenal', 'liverpool', 'fenerbahce'),
  }),
  { minLength: 10, maxLength: 40 },
);

let deviceCount = 0;

/** Runs `steps` on three devices, restores the network and returns each device's records. */
async function runSteps(steps) {
  const server = createAccountServer();
  const respond = server.createRoutes()['POST /sync'];
  const startNewDevice = () =>
    startSignedInDevice(server, { name: `device-${deviceCount++}` });
  const devices = [
    await startNewDevice(),
    await startNewDevice(),
    await startNewDevice(),
  ];
  for (const { deviceIndex, network, edit, teamId } of steps) {
    const device = devices[deviceIndex];
    device.services.routes['POST /sync'] = NETWORKS[network](respond);
    await device.dispatch(createEdit[edit](device.getTeamIds(), teamId));
  }
  devices.forEach(device => (device.services.routes['POST /sync'] = respond));
  await jest.advanceTimersByTimeAsync(SETTLING_TIME_MS);
  devices.forEach(device => device.stop());
  return devices.map(device => ({
    teamIds: device.getTeamIds(),
    favorites: device.select(state => state.favorites),
    platforms: device.select(state => state.settings.platforms),
  }));
}

test('devices converge under any order of edits, retries and duplicate uploads', async () => {
  const property = fc.asyncProperty(stepLists, async steps => {
    const [first, ...others] = await runSteps(steps);

    expect(others).toEqual([first, first]);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('a removed favourite does not come back', async () => {
  const createStep = (deviceIndex, edit, network = 'reliable') => ({
    deviceIndex,
    edit,
    network,
    teamId: 'galatasaray',
  });
  const property = fc.asyncProperty(
    stepLists,
    fc.constantFrom(...Object.keys(NETWORKS)),
    async (steps, network) => {
      const starAndRemove = [
        createStep(0, 'toggle', 'dropsResponses'),
        createStep(1, 'sync'),
        createStep(2, 'sync'),
        createStep(1, 'toggle', network),
      ];

      const devices = await runSteps([...starAndRemove, ...steps]);

      expect(devices.flatMap(device => device.teamIds)).not.toContain(
        'galatasaray',
      );
    },
  );
  await fc.assert(property, PROPERTY_OPTIONS);
});
