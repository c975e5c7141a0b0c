import { createDayEventsQuery } from '../../api/events';
import { createEventList, createLiveEvent } from '../../../testing/fixtures';
import { pushMessage } from '../../../testing/liveFixtures';
import { startStore } from '../../../testing/startStore';
import { selectEvents } from '../entities/selectors';
import { queryShown } from '../queries/slice';

async function startWithVisibleList() {
  const routes = {
    'GET /events': createEventList([createLiveEvent({ revision: 5 })]),
  };
  const { store, services } = await startStore({ routes });
  store.dispatch(queryShown(createDayEventsQuery('2027-01-17')));
  await jest.advanceTimersByTimeAsync(0);
  return { store, services };
}

const countListRequests = services =>
  services.requests.filter(name => name === 'GET /events').length;

test.each([
  ['a newer revision replaces the score', 6, 1],
  ['an older revision is ignored', 4, 0],
])('%s', async (_name, revision, expectedScore) => {
  const { store, services } = await startWithVisibleList();

  pushMessage(services, 'events', [
    createLiveEvent({ revision, homeScore: 1 }),
  ]);

  expect(selectEvents(store.getState()).derby.homeScore).toBe(expectedScore);
});

test('the visible list is refetched once after the socket connects', async () => {
  const { services } = await startWithVisibleList();

  pushMessage(services, 'heartbeat');
  await jest.advanceTimersByTimeAsync(3000);
  pushMessage(services, 'heartbeat');
  await jest.advanceTimersByTimeAsync(3000);

  expect(countListRequests(services)).toBe(2);
});

test('a refetch message refetches the visible list', async () => {
  const { services } = await startWithVisibleList();
  pushMessage(services, 'heartbeat');
  await jest.advanceTimersByTimeAsync(3000);

  pushMessage(services, 'refetch');
  await jest.advanceTimersByTimeAsync(3000);

  expect(countListRequests(services)).toBe(3);
});

test.each([
  ['closes', socket => socket.onclose()],
  [
    'sends text that is not JSON',
    socket => socket.onmessage({ data: '<html>' }),
  ],
])(
  'an established socket that %s is replaced within a second',
  async (_name, fail) => {
    const { services } = await startStore();
    pushMessage(services, 'heartbeat');

    fail(services.sockets[0]);
    await jest.advanceTimersByTimeAsync(1000);

    expect(services.sockets).toHaveLength(2);
  },
);

test('heartbeats keep the socket open', async () => {
  const { services } = await startStore();

  for (let index = 0; index < 4; index += 1) {
    pushMessage(services, 'heartbeat');
    await jest.advanceTimersByTimeAsync(15_000);
  }

  expect(services.sockets).toHaveLength(1);
});

test('a socket that is silent for 35 s is closed and replaced', async () => {
  const { services } = await startStore();
  pushMessage(services, 'heartbeat');

  await jest.advanceTimersByTimeAsync(36_000);

  expect(services.sockets[0].close).toHaveBeenCalled();
  expect(services.sockets).toHaveLength(2);
});

test('the delay after each failed attempt doubles, up to 30 s', async () => {
  const { services } = await startStore();

  for (const maxDelayMs of [2000, 4000, 8000, 16_000, 30_000, 30_000]) {
    const socketCount = services.sockets.length;
    services.sockets.at(-1).onclose();
    await jest.advanceTimersByTimeAsync(maxDelayMs / 2 - 1);
    expect(services.sockets).toHaveLength(socketCount);
    await jest.advanceTimersByTimeAsync(maxDelayMs / 2 + 1);
    expect(services.sockets).toHaveLength(socketCount + 1);
  }
});

test.each(['setForeground', 'setOnline'])(
  '%s(false) closes the socket until it is true again',
  async setter => {
    const { services } = await startStore();

    services.deviceMonitor[setter](false);
    await jest.advanceTimersByTimeAsync(120_000);
    expect(services.sockets[0].close).toHaveBeenCalled();
    expect(services.sockets).toHaveLength(1);

    services.deviceMonitor[setter](true);
    expect(services.sockets).toHaveLength(2);
  },
);
