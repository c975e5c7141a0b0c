import { fireEvent, screen } from '@testing-library/react-native';
import { createEvent, createEventList, TEAMS } from '../../../testing/fixtures';
import {
  advanceTime,
  pressControl,
  renderApp,
} from '../../../testing/renderApp';

const createFavorite = (targetId, sortIndex) => [
  `team:${targetId}`,
  {
    targetType: 'team',
    targetId,
    sortIndex,
    createdAt: '2027-01-01T00:00:00.000Z',
    updatedAt: '2027-01-01T00:00:00.000Z',
    deleted: false,
    userId: null,
  },
];

async function renderFavorites(teamIds, options) {
  await renderApp({
    stored: {
      favorites: Object.fromEntries(teamIds.map(createFavorite)),
      favoriteTargets: { teams: TEAMS, competitions: [] },
    },
    ...options,
  });
  await pressControl('tab', 'Favourites');
}

const listTeamNames = () =>
  screen
    .getAllByRole('button', { name: /, Football$/ })
    .map(row => row.props.accessibilityLabel.split(',')[0]);

async function performAction(teamName, actionName) {
  fireEvent(
    screen.getByRole('button', { name: `${teamName}, Football` }),
    'accessibilityAction',
    { nativeEvent: { actionName } },
  );
  await advanceTime(100);
}

test('without favourites the empty state leads to search', async () => {
  await renderFavorites([]);

  expect(
    screen.getByRole('button', { name: 'Find a team or league' }),
  ).toBeOnTheScreen();
});

test('favourites are listed offline with an empty cache', async () => {
  await renderFavorites(['galatasaray', 'arsenal'], { isOnline: false });

  expect(listTeamNames()).toEqual(['Galatasaray', 'Arsenal']);
});

test("only the favourites' matches of today are listed", async () => {
  const events = [
    createEvent(),
    createEvent({
      id: 'english',
      homeTeamId: 'arsenal',
      awayTeamId: 'liverpool',
    }),
  ];

  await renderFavorites(['arsenal'], {
    routes: { 'GET /events': createEventList(events) },
  });

  expect(screen.getByTestId('event-row')).toHaveTextContent(/Liverpool/);
});

test('a screen reader can reorder a favourite', async () => {
  await renderFavorites(['galatasaray', 'arsenal']);

  await performAction('Arsenal', 'moveUp');

  expect(listTeamNames()).toEqual(['Arsenal', 'Galatasaray']);
});

test('a screen reader can remove a favourite', async () => {
  await renderFavorites(['galatasaray', 'arsenal']);

  await performAction('Galatasaray', 'remove');

  expect(listTeamNames()).toEqual(['Arsenal']);
});

test('Undo restores a removed favourite at its index', async () => {
  await renderFavorites(['galatasaray', 'arsenal']);
  await performAction('Galatasaray', 'remove');

  await pressControl('button', 'Undo');

  expect(listTeamNames()).toEqual(['Galatasaray', 'Arsenal']);
});
