import { createEvent } from '../../testing/fixtures';
import { formatTimeOfDay, getEventDateKey } from './dates';
import { sortByStartTime } from './eventOrder';

test('21:30 UTC is 00:30 of the next day in Istanbul', () => {
  const event = createEvent({ startAt: '2027-01-11T21:30:00Z' });

  expect([getEventDateKey(event), formatTimeOfDay(event.startAt)]).toEqual([
    '2027-01-12',
    '00:30',
  ]);
});

test('an event with an unconfirmed time sorts last', () => {
  const unconfirmed = createEvent({
    startAt: '2027-01-17T12:00:00Z',
    isStartTimeConfirmed: false,
  });
  const evening = createEvent({ id: 'evening' });

  expect(sortByStartTime([unconfirmed, evening])).toEqual([
    evening,
    unconfirmed,
  ]);
});
