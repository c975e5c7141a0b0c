import { createSelector } from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';
import { SPORT_DEFINITIONS } from '../../sports';
import { selectCompetitions, selectTeams } from '../entities/selectors';
import { KEEP_EQUAL_RESULT } from '../memoization';
import { getFavoriteKey } from './favorites';

export const selectSettings = state => state.settings;

export const selectFavorite = (state, target) => {
  const record = state.favorites[getFavoriteKey(target)];
  return record && !record.deleted ? record : null;
};

/** `{ team: string[], competition: string[] }`, in the user's order. */
export const selectFavoriteIds = createSelector(
  [state => state.favorites],
  favorites => {
    const records = sortBy(
      Object.values(favorites).filter(record => !record.deleted),
      ['sortIndex', 'targetId'],
    );
    const listIds = targetType =>
      records
        .filter(record => record.targetType === targetType)
        .map(record => record.targetId);
    return { team: listIds('team'), competition: listIds('competition') };
  },
);

/** The favourites' teams and competitions. They are stored apart from the evictable cache. */
export const selectFavoriteTargets = createSelector(
  [selectFavoriteIds, selectTeams, selectCompetitions],
  (favoriteIds, teams, competitions) => ({
    teams: favoriteIds.team.map(id => teams[id]).filter(Boolean),
    competitions: favoriteIds.competition
      .map(id => competitions[id])
      .filter(Boolean),
  }),
  KEEP_EQUAL_RESULT,
);

/** Every sport's definition, those chosen in onboarding first. */
export const selectOrderedSports = createSelector(
  [state => state.settings.sportIds],
  sportIds =>
    sortBy(SPORT_DEFINITIONS, sport =>
      sportIds.includes(sport.id)
        ? sportIds.indexOf(sport.id)
        : SPORT_DEFINITIONS.length,
    ),
);
