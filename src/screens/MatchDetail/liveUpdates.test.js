import { act, screen } from '@testing-library/react-native';
import { createEventList, createLiveEvent } from '../../../testing/fixtures';
import {
  createEventDetail,
  createIncident,
  pushMessage,
} from '../../../testing/liveFixtures';
import {
  advanceTime,
  openScreen,
  pressControl,
  renderApp,
} from '../../../testing/renderApp';

const DETAIL_ROUTE = 'GET /events/derby';
const goalless = createLiveEvent();
const scored = createLiveEvent({ revision: 2, homeScore: 1 });
const scoredDetail = createEventDetail(scored, {
  incidents: [createIncident()],
});

async function openGoallessMatch(routes) {
  const services = await renderApp({
    routes: {
      'GET /events': createEventList([goalless]),
      [DETAIL_ROUTE]: createEventDetail(goalless),
      ...routes,
    },
  });
  await openScreen('MatchDetail', { eventId: 'derby' });
  return services;
}

async function pushGoal(services) {
  act(() => pushMessage(services, 'events', [scored]));
  await advanceTime(0);
}

test('a pushed goal updates the header before the detail answers', async () => {
  const services = await openGoallessMatch();
  services.routes[DETAIL_ROUTE] = () => new Promise(() => {});

  await pushGoal(services);

  expect(screen.getByTestId('header-score')).toHaveTextContent('1–0');
});

test('a pushed goal requests the detail of its revision and reaches the timeline', async () => {
  const services = await openGoallessMatch();
  services.routes[DETAIL_ROUTE] = ({ params }) =>
    params.revision === 2 ? scoredDetail : createEventDetail(goalless);

  await pushGoal(services);

  expect(screen.getByText('E. Yalçın')).toBeOnTheScreen();
});

test('without the socket, polling brings a goal to the timeline within 15 s', async () => {
  const services = await openGoallessMatch({
    'GET /events/live': { events: [scored] },
  });
  services.routes[DETAIL_ROUTE] = scoredDetail;

  await advanceTime(15_000);

  expect(screen.getByText('E. Yalçın')).toBeOnTheScreen();
});

test('an older detail never replaces a newer one', async () => {
  const services = await openGoallessMatch({ [DETAIL_ROUTE]: scoredDetail });
  services.routes[DETAIL_ROUTE] = createEventDetail(goalless);

  await advanceTime(61_000);

  expect(screen.getByTestId('header-score')).toHaveTextContent('1–0');
  expect(screen.getByText('E. Yalçın')).toBeOnTheScreen();
});

test('a failed detail keeps the list’s score in the header, and retry loads it', async () => {
  const services = await openGoallessMatch({ [DETAIL_ROUTE]: undefined });
  await advanceTime(8000);
  expect(screen.getByTestId('header-score')).toHaveTextContent('0–0');
  services.routes[DETAIL_ROUTE] = scoredDetail;

  await pressControl('button', /Retry|Try again/);

  expect(screen.getByText('E. Yalçın')).toBeOnTheScreen();
});

test('a changed score is highlighted in its row, and an unchanged one is not', async () => {
  const services = await renderApp({
    routes: { 'GET /events': createEventList([goalless]) },
  });
  expect(screen.queryByTestId('score-highlight')).toBeNull();

  await pushGoal(services);

  expect(screen.getAllByTestId('score-highlight')).toHaveLength(1);
});
