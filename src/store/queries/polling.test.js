import { createDayEventsQuery } from '../../api/events';
import {
  createEvent,
  createEventList,
  createLiveEvent,
} from '../../../testing/fixtures';
import { startStore } from '../../../testing/startStore';
import {
  queryHidden,
  queryShown,
  refreshRequested,
  selectQueryState,
} from './slice';

const QUERY = createDayEventsQuery('2027-01-17');
const LIVE_EVENT = createLiveEvent();

async function showDay(routes) {
  const { store, services } = await startStore({ routes });
  store.dispatch(queryShown(QUERY));
  await jest.advanceTimersByTimeAsync(0);
  const countRequests = name =>
    services.requests.filter(request => request === name).length;
  return { store, services, countRequests };
}

const showScheduledDay = () =>
  showDay({ 'GET /events': createEventList([createEvent()]) });

const showLiveDay = liveEvents =>
  showDay({
    'GET /events': createEventList([LIVE_EVENT]),
    'GET /events/live': { events: liveEvents },
  });

const failWith = status => () => Promise.reject({ status });

test('a list without live events is refetched after 60 s', async () => {
  const { countRequests } = await showScheduledDay();

  await jest.advanceTimersByTimeAsync(59_999);
  expect(countRequests('GET /events')).toBe(1);
  await jest.advanceTimersByTimeAsync(1);
  expect(countRequests('GET /events')).toBe(2);
});

test('a live score arrives within 15 s', async () => {
  const { store } = await showLiveDay([
    { ...LIVE_EVENT, revision: 2, homeScore: 1 },
  ]);

  await jest.advanceTimersByTimeAsync(15_000);

  expect(store.getState().entities.events.derby.homeScore).toBe(1);
});

test('an event that leaves the live list makes its list refetch at once', async () => {
  const { countRequests } = await showLiveDay([]);

  await jest.advanceTimersByTimeAsync(15_000);

  expect(countRequests('GET /events')).toBe(2);
});

test('a hidden screen is not polled', async () => {
  const { store, countRequests } = await showScheduledDay();

  store.dispatch(queryHidden(QUERY));
  await jest.advanceTimersByTimeAsync(180_000);

  expect(countRequests('GET /events')).toBe(1);
});

test('polling stops in the background and resumes with a refetch', async () => {
  const { services, countRequests } = await showScheduledDay();

  services.deviceMonitor.setForeground(false);
  await jest.advanceTimersByTimeAsync(180_000);
  expect(countRequests('GET /events')).toBe(1);
  services.deviceMonitor.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(countRequests('GET /events')).toBe(2);
});

test('pull to refresh refetches at once', async () => {
  const { store, countRequests } = await showScheduledDay();

  store.dispatch(refreshRequested(QUERY.key));
  await jest.advanceTimersByTimeAsync(0);

  expect(countRequests('GET /events')).toBe(2);
});

test('a server error fails the query only after 3 retries with backoff', async () => {
  const { store, countRequests } = await showDay({
    'GET /events': failWith(503),
  });

  await jest.advanceTimersByTimeAsync(6999);
  expect(selectQueryState(store.getState(), QUERY.key).hasFailed).toBe(false);
  await jest.advanceTimersByTimeAsync(1);
  expect(selectQueryState(store.getState(), QUERY.key).hasFailed).toBe(true);
  expect(countRequests('GET /events')).toBe(4);
});

test('a refused request is not retried', async () => {
  const { countRequests } = await showDay({ 'GET /events': failWith(404) });

  await jest.advanceTimersByTimeAsync(10_000);

  expect(countRequests('GET /events')).toBe(1);
});

test('a failed refetch keeps the rows already shown', async () => {
  const { store, services } = await showScheduledDay();

  services.routes['GET /events'] = failWith(503);
  await jest.advanceTimersByTimeAsync(67_000);

  expect(selectQueryState(store.getState(), QUERY.key)).toMatchObject({
    hasFailed: true,
    data: { eventIds: ['derby'] },
  });
});

test('a 200 reply that is an HTML page fails the query', async () => {
  const { store } = await showDay({ 'GET /events': '<html></html>' });

  expect(selectQueryState(store.getState(), QUERY.key)).toMatchObject({
    data: null,
    hasFailed: true,
  });
});
