import { getDeviceTimeZone } from '../utils/dates';
import { createQuery, EVENT_LISTS } from './query';

/** @typedef {import('./schema').components['schemas']['EventSummary']} Event */

/** Answers with {@link import('./schema').components['schemas']['DayEventList']}. */
export const createDayEventsQuery = date =>
  createQuery('/events', EVENT_LISTS, { date, timeZone: getDeviceTimeZone() });

/** Answers with {@link import('./schema').components['schemas']['EventList']}. */
export const createDayBroadcastsQuery = date =>
  createQuery('/broadcasts', EVENT_LISTS, {
    date,
    timeZone: getDeviceTimeZone(),
  });

/** @returns {Promise<import('./schema').components['schemas']['EventState'][]>} */
export async function fetchLiveEvents(api) {
  return (await api.get('/events/live')).data.events;
}
