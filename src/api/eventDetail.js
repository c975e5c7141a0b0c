import { createQuery } from './query';

/** @typedef {import('./schema').components['schemas']['EventDetail']} EventDetail */

/** Answers with {@link EventDetail}. `revision` is the lowest acceptable; it is not in the key. */
export const createEventDetailQuery = (eventId, revision) => ({
  ...createQuery(`/events/${eventId}`),
  params: { revision },
});
