import { fireEvent, screen } from '@testing-library/react-native';
import {
  COMPETITIONS,
  createEventList,
  createTeam,
  validateFixture,
} from '../../../testing/fixtures';
import {
  advanceTime,
  openScreen,
  pressControl,
  renderApp,
} from '../../../testing/renderApp';

const createResults = (teamName, competitions = []) =>
  validateFixture('SearchResults', {
    teams: teamName ? [createTeam(teamName.toLowerCase(), teamName)] : [],
    competitions,
  });

async function renderSearch(searchRoute, options) {
  const services = await renderApp({
    routes: { 'GET /events': createEventList([]), 'GET /search': searchRoute },
    ...options,
  });
  await openScreen('Search');
  return services;
}

async function typeText(text, pauseMs = 250) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
  await advanceTime(pauseMs);
  await advanceTime(0);
}

const countSearches = services =>
  services.requests.filter(name => name === 'GET /search').length;

test('one character sends no request', async () => {
  const services = await renderSearch(createResults('Inter'));

  await typeText('i');

  expect(countSearches(services)).toBe(0);
});

test('keystrokes less than 250 ms apart send one request', async () => {
  const services = await renderSearch(createResults('Inter'));

  await typeText('in', 240);
  await typeText('int', 240);
  await typeText('inte');

  expect(countSearches(services)).toBe(1);
});

test('teams and leagues are labelled with their sport', async () => {
  await renderSearch(createResults('Sivasspor', [COMPETITIONS[0]]));

  await typeText('sp');

  expect(
    screen.getByRole('button', { name: 'Sivasspor, Football · Türkiye' }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Süper Lig, Football · Türkiye' }),
  ).toBeOnTheScreen();
});

test('a slow earlier reply does not replace a later one', async () => {
  const replySlowly = () =>
    new Promise(resolve =>
      setTimeout(resolve, 2000, createResults('Ingolstadt')),
    );
  await renderSearch(({ params }) =>
    params.q === 'in' ? replySlowly() : createResults('Inter'),
  );

  await typeText('in');
  await typeText('inter');
  await advanceTime(3000);

  expect(screen.getByText('Inter')).toBeOnTheScreen();
  expect(screen.queryByText('Ingolstadt')).toBeNull();
});

test('a text that matches nothing shows the empty state', async () => {
  await renderSearch(createResults(null));

  await typeText('qqq');

  expect(screen.getByText('No results')).toBeOnTheScreen();
});

test('a failed search offers a retry and the cached teams', async () => {
  await renderSearch(undefined);

  await typeText('arsenal');
  await advanceTime(7000);

  expect(screen.getByText('Search unavailable, retry')).toBeOnTheScreen();
  expect(screen.getByText('Arsenal')).toBeOnTheScreen();
});

test('offline, a team from an earlier launch is found', async () => {
  await renderSearch(createResults('Kasımpaşa'));
  await typeText('kas');
  screen.unmount();
  await renderSearch(undefined, { isOnline: false });

  await typeText('KASIMPASA');

  expect(screen.getByText('Kasımpaşa')).toBeOnTheScreen();
});

test('opening a result saves the text as a recent search', async () => {
  await renderSearch(createResults('Inter'));
  await typeText('inte');

  await pressControl('button', /^Inter,/);
  await pressControl('button', 'Back');
  await pressControl('button', 'Clear');

  expect(screen.getByRole('button', { name: 'inte' })).toBeOnTheScreen();
});

test('Undo restores the cleared recent searches', async () => {
  await renderSearch(undefined, { stored: { recentSearches: ['inter'] } });
  await pressControl('button', 'Clear');

  await pressControl('button', 'Undo');

  expect(screen.getByRole('button', { name: 'inter' })).toBeOnTheScreen();
});
