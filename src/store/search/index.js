import { takeLeading } from 'redux-saga/effects';
import { readCachedCatalog } from '../queries/fetching';
import {
  localSearchStarted,
  recentSearchesSlice,
  selectRecentSearches,
} from './slice';

function* prepareLocalSearches() {
  yield takeLeading(localSearchStarted.match, readCachedCatalog);
}

export const searchDomain = {
  reducers: { recentSearches: recentSearchesSlice.reducer },
  sagas: [prepareLocalSearches],
  persistence: [
    {
      key: 'recentSearches',
      version: 1,
      select: selectRecentSearches,
      isValid: data => data.every(text => typeof text === 'string'),
    },
  ],
};
