import { getPreferenceKey } from '../src/store/records/alertPreferences';
import { getFavoriteKey } from '../src/store/records/favorites';
import { TEAMS, validateFixture } from './fixtures';

export const PLUS_ENTITLEMENT = {
  plusActive: true,
  plusExpiresAt: '2027-02-16T17:00:00Z',
};

const createUser = fields =>
  validateFixture('UserProfile', {
    id: 'user-1',
    provider: 'apple',
    email: 'fan@example.com',
    createdAt: '2027-01-10T12:00:00Z',
    plusActive: false,
    plusExpiresAt: null,
    ...fields,
  });

/** A route that fails with `status`. */
export const createFailingRoute = status => () => Promise.reject({ status });

function storeRecord(server, records, key, record) {
  const stored = records[key]?.record;
  const isNewer =
    !stored ||
    record.updatedAt > stored.updatedAt ||
    (record.updatedAt === stored.updatedAt && record.deleted);
  server.revision += 1;
  records[key] = {
    record: isNewer ? record : stored,
    revision: server.revision,
  };
}

function synchronize(server, request) {
  server.syncRequests.push(validateFixture('SyncRequest', request));
  request.favorites.forEach(record =>
    storeRecord(server, server.favorites, getFavoriteKey(record), record),
  );
  request.alertPreferences.forEach(record =>
    storeRecord(
      server,
      server.alertPreferences,
      getPreferenceKey(record),
      record,
    ),
  );
  for (const move of request.favoriteMoves) {
    const stored = server.favorites[getFavoriteKey(move)];
    stored.record = { ...stored.record, sortIndex: move.sortIndex };
    stored.revision = ++server.revision;
  }
  request.settings.forEach(
    fields => (server.settings = { ...server.settings, ...fields }),
  );
  const listChanges = records =>
    Object.values(records)
      .filter(({ revision }) => revision > (request.cursor ?? 0))
      .map(({ record }) => record);
  return {
    cursor: server.revision,
    isSnapshot: request.cursor === null,
    favorites: listChanges(server.favorites),
    alertPreferences: listChanges(server.alertPreferences),
    settings: server.settings,
    teams: TEAMS,
    competitions: [],
    user: server.user,
  };
}

/**
 * One account's side of the API, with last-write-wins records. The server's own tests cover
 * its full merge rules. Each call of `createRoutes` serves one device.
 */
export function createAccountServer(userFields) {
  const server = {
    user: createUser(userFields),
    revision: 0,
    favorites: {},
    alertPreferences: {},
    settings: null,
    syncRequests: [],
  };
  server.createRoutes = () => ({
    'POST /dev/identity/apple': { identityToken: 'identity-token' },
    'POST /dev/purchases/taraftar': PLUS_ENTITLEMENT,
    'GET /dev/purchases/taraftar': PLUS_ENTITLEMENT,
    'POST /auth/apple': () => ({
      token: `token-of-${server.user.id}`,
      user: server.user,
    }),
    'POST /sync': request => synchronize(server, JSON.parse(request.data)),
    'PUT /me/entitlement': request =>
      (server.user = { ...server.user, ...JSON.parse(request.data) }),
    'DELETE /me': '',
  });
  return server;
}
