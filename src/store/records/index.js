import isPlainObject from 'lodash/isPlainObject';
import { alertPreferencesSlice } from './alertPreferences';
import { favoritesSlice } from './favorites';
import { selectFavoriteTargets, selectSettings } from './selectors';
import { settingsSlice } from './settings';

const isRecordMap = data =>
  isPlainObject(data) &&
  Object.values(data).every(record => typeof record.updatedAt === 'string');

/** The user's own data, which sync exchanges with the server. */
export const recordsDomain = {
  reducers: {
    favorites: favoritesSlice.reducer,
    alertPreferences: alertPreferencesSlice.reducer,
    settings: settingsSlice.reducer,
  },
  persistence: [
    {
      key: 'favorites',
      version: 1,
      select: state => state.favorites,
      isValid: isRecordMap,
    },
    {
      key: 'alertPreferences',
      version: 1,
      select: state => state.alertPreferences,
      isValid: isRecordMap,
    },
    {
      key: 'settings',
      version: 1,
      select: selectSettings,
      isValid: data => [data.sportIds, data.platforms].every(Array.isArray),
    },
    {
      key: 'favoriteTargets',
      version: 1,
      select: selectFavoriteTargets,
      isValid: data => [data.teams, data.competitions].every(Array.isArray),
    },
  ],
};
