import { createQuery, EVENT_LISTS } from './query';

/** @typedef {import('./schema').components['schemas']['EventDetail']} EventDetail */

const DETAIL_LISTS = [
  ...EVENT_LISTS,
  'incidents',
  'lineups',
  'stats',
  'results',
  'sessionIds',
  'homeFormIds',
  'awayFormIds',
  'meetingIds',
];

/** Answers with {@link EventDetail}. `revision` is the lowest acceptable; it is not in the key. */
export const createEventDetailQuery = (eventId, revision) => ({
  ...createQuery(`/events/${eventId}`, DETAIL_LISTS),
  params: { revision },
});
