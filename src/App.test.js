import { screen } from '@testing-library/react-native';
import { createDayEventsQuery } from './api/events';
import { writeCachedResponse } from './store/queries/responseCache';
import {
  createEvent,
  createEventList,
  createLiveEvent,
} from '../testing/fixtures';
import { pressControl, renderApp } from '../testing/renderApp';
import { createTestServices } from '../testing/services';

const DERBY_ROW = /^Galatasaray – Fenerbahçe/;

const cacheToday = response =>
  writeCachedResponse(createTestServices().cacheStorage, {
    key: createDayEventsQuery('2027-01-17').key,
    response,
    fetchedAt: Date.now(),
  });

/** Serves `event` without the schema's check, as a newer server could send it. */
const renderListWith = event =>
  renderApp({
    routes: { 'GET /events': { ...createEventList([]), events: [event] } },
  });

afterEach(() => jest.restoreAllMocks());

test('start-up shows the cached day before the server replies', async () => {
  await cacheToday(createEventList([createEvent()]));

  await renderApp({ routes: { 'GET /events': () => new Promise(() => {}) } });

  expect(screen.getByRole('button', { name: DERBY_ROW })).toBeOnTheScreen();
});

test.each([
  ['dark', 'dark'],
  ['system', undefined],
])("the %s theme sets the system's scheme to %s", async (theme, scheme) => {
  const { systemUi } = await renderApp({ stored: { settings: { theme } } });

  expect(systemUi.setColorScheme).toHaveBeenLastCalledWith(scheme);
});

test('a live event of an unknown sport is listed with its score', async () => {
  await renderListWith({ ...createLiveEvent(), sportId: 'ice-hockey' });

  expect(screen.getByRole('button', { name: /0-0, Live$/ })).toBeOnTheScreen();
});

test('an event with an unknown status is listed as awaiting its result', async () => {
  await renderListWith({ ...createLiveEvent(), status: 'suspended' });

  expect(screen.getByText('Awaiting result')).toBeOnTheScreen();
});

describe('when a cached response causes a render error', () => {
  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    await cacheToday(createEventList([createEvent({ competitionId: 'none' })]));
  });

  test("the message is in the user's language", async () => {
    await renderApp({ stored: { settings: { language: 'tr' } } });

    expect(screen.getByText('Bir sorun oluştu')).toBeOnTheScreen();
  });

  test("Restart shows the server's list", async () => {
    const { routes } = await renderApp();
    routes['GET /events'] = createEventList([createEvent()]);

    await pressControl('button', 'Restart');

    expect(screen.getByRole('button', { name: DERBY_ROW })).toBeOnTheScreen();
  });
});
