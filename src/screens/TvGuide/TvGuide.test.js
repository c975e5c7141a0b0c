import { screen } from '@testing-library/react-native';
import { ActionButton } from '../../components/ui';
import {
  CHANNELS,
  createBroadcast,
  createCompetition,
  createEvent,
  createEventList,
  createLiveEvent,
} from '../../../testing/fixtures';
import { pressControl, renderApp } from '../../../testing/renderApp';

const EVENTS = [
  createEvent({ broadcasts: [createBroadcast({ isConfirmed: false })] }),
  createLiveEvent({
    id: 'english',
    competitionId: 'premier-league',
    homeTeamId: 'arsenal',
    awayTeamId: 'liverpool',
    broadcasts: [
      createBroadcast({ channelId: 's-sport' }),
      createBroadcast({ channelId: 'trt-1', isFreeToAir: true }),
    ],
  }),
];

async function renderGuide(options) {
  const getDay = ({ params }) =>
    createEventList(params.date === '2027-01-17' ? EVENTS : []);
  await renderApp({
    routes: {
      'GET /broadcasts': getDay,
      'GET /channels': { channels: CHANNELS },
    },
    ...options,
  });
  await pressControl('tab', 'TV Guide');
}

const listChipLabels = () =>
  screen.getAllByRole('link').map(chip => chip.props.accessibilityLabel);

test('what is on air comes before the evening', async () => {
  await renderGuide();

  expect(
    screen
      .getAllByText(/^(On air now|Tonight)$/)
      .map(title => title.props.children),
  ).toEqual(['On air now', 'Tonight']);
});

test('a channel from a rights rule is marked unconfirmed', async () => {
  await renderGuide();

  expect(screen.getByText('Channel not confirmed')).toBeOnTheScreen();
});

test('the free-to-air filter lists only free channels', async () => {
  await renderGuide();

  await pressControl('button', 'Free to air');

  expect(listChipLabels()).toEqual(['Watch on TRT 1']);
});

test('My channels lists only the chosen platforms', async () => {
  await renderGuide({ stored: { settings: { platforms: ['S Sport'] } } });

  await pressControl('button', 'My channels');

  expect(listChipLabels()).toEqual(['Watch on S Sport']);
});

test('the channel sheet filters by one channel', async () => {
  await renderGuide();

  await pressControl('button', 'Choose channel');
  await pressControl('radio', /^S Sport/);

  expect(listChipLabels()).toEqual(['Watch on S Sport']);
});

test('a picked date without broadcasts shows the empty state', async () => {
  const DatePicker = ({ onSelect }) => (
    <ActionButton title="1 March" onPress={() => onSelect('2027-03-01')} />
  );
  await renderGuide({ DatePicker });

  await pressControl('button', 'Pick a date');
  await pressControl('button', '1 March');

  expect(screen.getByText('No broadcasts listed')).toBeOnTheScreen();
});

test('a schedule-only event outside the catalog shows its title and the typed league', async () => {
  const event = createEvent({
    competitionId: 'other-football',
    isScheduleOnly: true,
    seasonId: null,
    round: 'Şili Ligi',
    homeTeamId: null,
    awayTeamId: null,
    title: 'Colo-Colo - Cobresal',
    broadcasts: [createBroadcast()],
  });
  const competitions = [createCompetition('other-football', 'Diğer')];

  await renderGuide({
    routes: { 'GET /broadcasts': createEventList([event], { competitions }) },
  });

  expect(
    screen.getByRole('button', {
      name: '21:00, Colo-Colo - Cobresal, Şili Ligi',
    }),
  ).toBeOnTheScreen();
});
