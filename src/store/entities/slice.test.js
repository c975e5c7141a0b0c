import { createEventList, createLiveEvent } from '../../testing/fixtures';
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
