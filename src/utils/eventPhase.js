import { getSportDefinition } from '../sports';
import { MINUTE_MS } from './dates';

/** How long each status may last without an update. A half-time break has none for a while. */
const STALE_AFTER_MS = { live: 15 * MINUTE_MS, halftime: 45 * MINUTE_MS };
const SETTLED_STATUSES = ['finished', 'postponed', 'cancelled'];
const UNKNOWN_TIME_GRACE_MS = 24 * 60 * MINUTE_MS;

export const isInPlay = event => event.status in STALE_AFTER_MS;

export const isOnAirPhase = phase =>
  ['live', 'halftime', 'stale', 'onAir'].includes(phase);

/** Whether a channel can still show the event. */
export const isWatchablePhase = phase =>
  isOnAirPhase(phase) || phase === 'upcoming' || phase === 'timeUnknown';

/**
 * Refines an event's status with the clock. Besides the statuses other than `scheduled`:
 * `upcoming`, `timeUnknown`, `onAir` (started, no score feed), `awaitingResult`,
 * `aired` (a schedule-only event that is over) and `stale` (in play, no recent update).
 *
 * @param {import('../api/events').Event} event
 */
export function getEventPhase(event, now) {
  if (isInPlay(event)) {
    const isStale =
      now - Date.parse(event.updatedAt) >= STALE_AFTER_MS[event.status];
    return isStale ? 'stale' : event.status;
  }
  if (event.status !== 'scheduled') {
    // A status that a newer server has added must not read as a result.
    return SETTLED_STATUSES.includes(event.status)
      ? event.status
      : 'awaitingResult';
  }
  const elapsedMs = now - Date.parse(event.startAt);
  if (!event.isStartTimeConfirmed) {
    return elapsedMs < UNKNOWN_TIME_GRACE_MS ? 'timeUnknown' : 'awaitingResult';
  }
  if (elapsedMs < 0) {
    return 'upcoming';
  }
  if (
    elapsedMs <
    getSportDefinition(event.sportId).usualDurationMinutes * MINUTE_MS
  ) {
    return 'onAir';
  }
  return event.isScheduleOnly ? 'aired' : 'awaitingResult';
}
