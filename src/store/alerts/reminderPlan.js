import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { shallowEqual } from 'react-redux';
import { formatTimeOfDay, MINUTE_MS } from '../../utils/dates';
import { getEventPhase } from '../../utils/eventPhase';
import { getEventTitle } from '../../utils/names';
import { selectNow } from '../device/slice';
import {
  selectChannels,
  selectCompetitions,
  selectEvents,
  selectTeams,
} from '../entities/selectors';
import { KEEP_EQUAL_RESULT } from '../memoization';
import { createEventTarget, resolveAlert } from './precedence';
import { selectAlertRules, selectTranslator } from './selectors';
import { selectMissingEventIds } from './slice';

export const REMINDER_CHANNEL_ID = 'reminder';
const LEAD_TIME_MINUTES = 15;
/** The limit of pending triggers on Android. */
const MAX_REMINDER_COUNT = 50;

const pickByIds = (entities, ids) =>
  uniq(ids)
    .map(id => entities[id])
    .filter(Boolean);

/** Keeps its identity through live updates, so a score change does not plan the reminders again. */
const selectScheduledEvents = createSelector(
  [selectEvents],
  events => Object.values(events).filter(event => event.status === 'scheduled'),
  {
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: shallowEqual },
  },
);

/** An event stays until it starts, so a reminder that the system delays is not cancelled. */
const selectReminderEvents = createSelector(
  [selectScheduledEvents, selectAlertRules, selectMissingEventIds, selectNow],
  (events, rules, missingEventIds, now) => {
    const followedEvents = events.filter(
      event =>
        getEventPhase(event, now) === 'upcoming' &&
        !missingEventIds.includes(event.id) &&
        resolveAlert(rules, createEventTarget(event), 'kickoff').isEnabled,
    );
    return sortBy(followedEvents, ['startAt', 'id']).slice(
      0,
      MAX_REMINDER_COUNT,
    );
  },
  KEEP_EQUAL_RESULT,
);

/** The entities that the reminders need. They are stored, so an offline start keeps them. */
export const selectReminderEntities = createSelector(
  [selectReminderEvents, selectTeams, selectCompetitions, selectChannels],
  (events, teams, competitions, channels) => ({
    events,
    competitions: pickByIds(
      competitions,
      events.map(event => event.competitionId),
    ),
    teams: pickByIds(
      teams,
      events.flatMap(event => createEventTarget(event).teamIds),
    ),
    channels: pickByIds(
      channels,
      events.flatMap(event =>
        event.broadcasts.map(broadcast => broadcast.channelId),
      ),
    ),
  }),
  KEEP_EQUAL_RESULT,
);

function describeBroadcasts(event, channels, t) {
  const names = event.broadcasts.map(({ channelId, isConfirmed }) => {
    const { name } = channels[channelId];
    return isConfirmed ? name : t('reminder.unconfirmedChannel', { name });
  });
  return names.join(', ');
}

/** @returns {import('../../services/push').Reminder[]} */
export const selectReminders = createSelector(
  [selectReminderEvents, selectTeams, selectChannels, selectTranslator],
  (events, teams, channels, t) =>
    events.map(event => ({
      id: `reminder-${event.id}`,
      channelId: REMINDER_CHANNEL_ID,
      // The start time stays true even if the system delivers the reminder late.
      title: `${formatTimeOfDay(event.startAt)} · ${getEventTitle(event, teams[event.homeTeamId], teams[event.awayTeamId], t)}`,
      body: [
        t('reminder.leadTime', { minutes: LEAD_TIME_MINUTES }),
        describeBroadcasts(event, channels, t),
      ]
        .filter(Boolean)
        .join(' · '),
      eventId: event.id,
      timestamp: Date.parse(event.startAt) - LEAD_TIME_MINUTES * MINUTE_MS,
    })),
  KEEP_EQUAL_RESULT,
);
