import { createEventList, createLiveEvent } from '../../../testing/fixtures';
import {
  cachedEntitiesRead,
  entitiesReceived,
  entitiesSlice,
  eventStatesReceived,
} from './slice';

const { reducer } = entitiesSlice;
const createList = fields =>
  createEventList([createLiveEvent({ revision: 5, homeScore: 2, ...fields })]);
const storedState = reducer(undefined, entitiesReceived(createList()));

test.each([
  ['list', entitiesReceived(createList({ revision: 4, homeScore: 1 }))],
  [
    'live state',
    eventStatesReceived([{ id: 'derby', revision: 4, homeScore: 1 }]),
  ],
  [
    'cached copy',
    cachedEntitiesRead(createList({ revision: 4, homeScore: 1 })),
  ],
])(
  'an older revision in a %s does not replace a newer one',
  (_source, action) => {
    expect(reducer(storedState, action).events.derby.homeScore).toBe(2);
  },
);

test('an unchanged response leaves the state identical', () => {
  expect(reducer(storedState, entitiesReceived(createList()))).toBe(
    storedState,
  );
});

test.each([
  ['a stale list keeps the live state', 5, 3],
  ['a newer list replaces the live state', 7, 2],
])('%s that arrived before it', (_outcome, revision, expectedScore) => {
  const earlyState = reducer(
    undefined,
    eventStatesReceived([{ id: 'derby', revision: 6, homeScore: 3 }]),
  );

  const state = reducer(earlyState, entitiesReceived(createList({ revision })));

  expect(state.events.derby.homeScore).toBe(expectedScore);
});
