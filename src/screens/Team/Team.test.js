import { screen } from '@testing-library/react-native';
import {
  createBroadcast,
  createEvent,
  createEventList,
  TEAMS,
  validateFixture,
} from '../../../testing/fixtures';
import {
  openScreen,
  pressControl,
  renderApp,
} from '../../../testing/renderApp';

async function renderTeam(events, fields) {
  const detail = validateFixture('TeamDetail', {
    ...TEAMS[0],
    ...createEventList(events),
    upcomingEventIds: [],
    recentEventIds: [],
    form: '',
    sessionResults: {},
    ...fields,
  });
  await renderApp({ routes: { 'GET /teams/galatasaray': detail } });
  await openScreen('Team', { teamId: 'galatasaray' });
}

test('the next match shows its channel', async () => {
  await renderTeam([createEvent({ broadcasts: [createBroadcast()] })], {
    upcomingEventIds: ['derby'],
  });

  expect(screen.getByText('Next match')).toBeOnTheScreen();
  expect(
    screen.getByRole('link', { name: 'Watch on beIN SPORTS 1' }),
  ).toBeOnTheScreen();
});

test('the form is spoken in words', async () => {
  await renderTeam([], { form: 'WL' });

  expect(screen.getByLabelText('Form: Win, Loss')).toBeOnTheScreen();
});

test("a session shows the driver's own position", async () => {
  const session = createEvent({
    title: 'İstanbul GP',
    status: 'finished',
    homeTeamId: null,
    awayTeamId: null,
  });
  const result = {
    teamId: 'galatasaray',
    constructorId: null,
    position: 7,
    time: null,
    gap: null,
    points: 6,
    isDnf: false,
  };

  await renderTeam([session], {
    recentEventIds: ['derby'],
    sessionResults: { derby: result },
  });

  expect(screen.getByText(/Position 7/)).toBeOnTheScreen();
});

test('a team without events shows the empty state', async () => {
  await renderTeam([], { competitions: [] });

  expect(screen.getByText('No matches listed yet')).toBeOnTheScreen();
});

test('the star makes the team a favourite', async () => {
  await renderTeam([]);

  await pressControl('button', 'Add Galatasaray to favourites');

  expect(
    screen.getByRole('button', { name: 'Remove Galatasaray from favourites' }),
  ).toBeOnTheScreen();
});
