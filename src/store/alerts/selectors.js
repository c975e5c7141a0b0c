import { createSelector } from '@reduxjs/toolkit';
import omitBy from 'lodash/omitBy';
import { createI18n, resolveLanguage } from '../../i18n';
import { selectFavoriteIds, selectSettings } from '../records/selectors';

/** @returns {import('./precedence').AlertRules} */
export const selectAlertRules = createSelector(
  [selectFavoriteIds, state => state.alertPreferences],
  (favoriteIds, preferences) => ({
    followedTeamIds: [...favoriteIds.team].sort(),
    preferences: omitBy(preferences, 'deleted'),
  }),
);

export const selectLanguage = createSelector([selectSettings], settings =>
  resolveLanguage(settings.language),
);

/** The `t` function for text that is shown outside the component tree. */
export const selectTranslator = createSelector([selectLanguage], language =>
  createI18n(language).getFixedT(language, 'alerts'),
);
