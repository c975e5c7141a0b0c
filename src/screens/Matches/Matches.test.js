import { screen } from '@testing-library/react-native';
import {
  createBroadcast,
  createEvent,
  createEventList,
  createLiveEvent,
} from '../../../testing/fixtures';
import {
  advanceTime,
  pressControl,
  renderApp,
} from '../../../testing/renderApp';

const englishMatch = createLiveEvent({
  id: 'english',
  competitionId: 'premier-league',
  homeTeamId: 'arsenal',
  awayTeamId: 'liverpool',
});

const renderDay = (events, options) =>
  renderApp({ routes: { 'GET /events': createEventList(events) }, ...options });

const listHomeTeams = () =>
  screen
    .getAllByText(/^(Galatasaray|Arsenal)$/)
    .map(text => text.props.children);

test('events are grouped in the order of their leagues', async () => {
  await renderDay([englishMatch, createEvent()]);

  expect(listHomeTeams()).toEqual(['Galatasaray', 'Arsenal']);
});

test('sorting by time orders events across leagues', async () => {
  await renderDay([englishMatch, createEvent()]);

  await pressControl('button', 'Sort by time');

  expect(listHomeTeams()).toEqual(['Arsenal', 'Galatasaray']);
});

test('the Live chip lists only events in play', async () => {
  await renderDay([englishMatch, createEvent()]);

  await pressControl('button', 'Live 1');

  expect(listHomeTeams()).toEqual(['Arsenal']);
});

test('a favourite is pinned on top and stays in the main list', async () => {
  const favorite = {
    targetType: 'team',
    targetId: 'arsenal',
    sortIndex: 0,
    updatedAt: '2027-01-01T00:00:00.000Z',
    deleted: false,
  };

  await renderDay([englishMatch, createEvent()], {
    stored: { favorites: { 'team:arsenal': favorite } },
  });

  expect(listHomeTeams()).toEqual(['Arsenal', 'Galatasaray', 'Arsenal']);
});

test('a channel chip opens its https link', async () => {
  const services = await renderDay([
    createEvent({ broadcasts: [createBroadcast()] }),
  ]);

  await pressControl('link', 'Watch on beIN SPORTS 1');

  expect(services.openUrl).toHaveBeenCalledWith('https://watch.test/bein');
});

test.each([null, 'http://watch.test/'])(
  'a chip whose link is %s is inert',
  async watchUrl => {
    await renderDay([
      createEvent({ broadcasts: [createBroadcast({ watchUrl })] }),
    ]);

    expect(screen.getByText('beIN SPORTS 1')).toBeOnTheScreen();
    expect(screen.queryByRole('link')).toBeNull();
  },
);

test('an empty day leads to the next day that has a match', async () => {
  const getDay = ({ params }) =>
    params.date === '2027-01-29'
      ? createEventList([createEvent()])
      : createEventList([], { nextDates: { football: '2027-01-29' } });
  await renderApp({ routes: { 'GET /events': getDay } });

  await pressControl('button', 'See matches');

  expect(listHomeTeams()).toEqual(['Galatasaray']);
});

test('a failed load shows the retry message, not the empty state', async () => {
  await renderApp();

  await advanceTime(7000);

  expect(screen.getByText('Scores unavailable, retry')).toBeOnTheScreen();
});

test('start-up shows the cached day before any network reply', async () => {
  await renderDay([createEvent()]);
  screen.unmount();

  await renderApp({ routes: { 'GET /events': () => new Promise(() => {}) } });

  expect(listHomeTeams()).toEqual(['Galatasaray']);
});

test('offline, cached rows show with the time of their last update', async () => {
  await renderDay([createEvent()]);
  screen.unmount();

  await renderApp({ isOnline: false });

  expect(screen.getByText('Offline · Last updated 20:00')).toBeOnTheScreen();
});

test('today advances when the app stays open past midnight', async () => {
  jest.setSystemTime(new Date('2027-01-17T20:59:50Z'));
  await renderDay([]);

  await advanceTime(11_000);

  expect(
    screen.getByRole('button', { name: 'Monday, 18 January', selected: true }),
  ).toHaveTextContent(/Today/);
});
