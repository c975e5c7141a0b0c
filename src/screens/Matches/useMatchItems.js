import isEqual from 'lodash/isEqual';
import { createSelector } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import {
  selectCompetitions,
  selectEvents,
} from '../../store/entities/selectors';
import {
  selectFavoriteIds,
  selectSettings,
} from '../../store/records/selectors';
import { isInPlay } from '../../utils/eventPhase';
import { buildMatchItems } from './buildMatchItems';

/** Returns `{ items, liveCount }`, which a score change leaves identical: only its row renders. */
export function useMatchItems(eventIds, { sportId, isLiveOnly }) {
  const selectList = useMemo(
    () =>
      createSelector(
        [selectEvents, selectCompetitions, selectFavoriteIds, selectSettings],
        (eventsById, competitions, favoriteIds, { matchSort }) => {
          const sportEvents = (eventIds ?? [])
            .map(id => eventsById[id])
            .filter(event => !sportId || event.sportId === sportId);
          const liveEvents = sportEvents.filter(isInPlay);
          const events = isLiveOnly ? liveEvents : sportEvents;
          return {
            items: buildMatchItems({
              events,
              competitions,
              favoriteIds,
              matchSort,
            }),
            liveCount: liveEvents.length,
          };
        },
      ),
    [eventIds, sportId, isLiveOnly],
  );
  return useSelector(selectList, isEqual);
}
